import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65535);

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  /** Without it, no metrics are collected. */
  METRICS_PORT: portSchema.optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).max(200).default(16),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
