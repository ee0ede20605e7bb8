import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';

export interface ServerModule {
  name: string;
  routes: Route[];
  jobs: Job[];
}
