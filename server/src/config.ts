import dotenv from 'dotenv';
import { z } from 'zod';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);
const SECONDS_PER_DAY = 86_400;

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const configSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'is required, for example postgres://user:password@localhost:5432/mewtrition' })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(120),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  RANKING_REFRESH_SECONDS: z.coerce.number().int().min(1).max(SECONDS_PER_DAY).default(60),
  PRODUCT_SOURCE_URL: baseUrlSchema.optional(),
  PRODUCT_SOURCE_CONTACT: z
    .string()
    .regex(/^[ -~]+$/, 'must be printable ASCII, because it is sent in the User-Agent header')
    .optional(),
  PRODUCT_IMAGE_BASE_URL: baseUrlSchema.optional(),
});

export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** Returns the process environment, with unset variables filled from `.env` in the repository root. */
export function loadEnvironment(): Environment {
  dotenv.config({ path: ENV_FILE_URL, quiet: true });
  return process.env;
}

/** Validates the settings. An empty variable counts as unset. The error names every invalid variable. */
export function parseConfig(environment: Environment): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = configSchema.safeParse(variables);
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid settings in the environment or .env:', ...messages].join('\n'));
  }
  return result.data;
}
