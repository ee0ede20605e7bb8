import type { ServerModule } from '../module.ts';
import { credentialRoutes } from './credential-routes.ts';
import { purgeExpiredCredentials, purgeIdempotencyKeys, purgeSignInFailures } from './jobs.ts';
import { authRoutes } from './routes.ts';

export const authModule: ServerModule = {
  name: 'auth',
  routes: [...authRoutes, ...credentialRoutes],
  jobs: [purgeExpiredCredentials, purgeSignInFailures, purgeIdempotencyKeys],
};
