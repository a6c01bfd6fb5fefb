import path from 'node:path';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const baseUrlSchema = httpUrlSchema.transform(url => url.replace(/\/+$/, ''));
const listSchema = z
  .string()
  .transform(list => list.split(',').map(item => item.trim()));

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
});

const configSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: baseUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  MEDIA_DIRECTORY: z.string().transform(directory => path.resolve(directory)),
  SETLISTFM_API_KEY: z.string().optional(),
  SETLISTFM_BASE_URL: baseUrlSchema.default('https://api.setlist.fm/rest/1.0'),
  SETLISTFM_REQUESTS_PER_SECOND: z.coerce.number().positive().default(2),
  SETLISTFM_REQUESTS_PER_DAY: z.coerce.number().int().positive().default(1440),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  PRIVACY_URL: httpUrlSchema.optional(),
  TERMS_URL: httpUrlSchema.optional(),
  CONTACT_URL: z.url({ protocol: /^(https?|mailto)$/ }).optional(),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.default([]),
});

export type Config = z.output<typeof configSchema>;
export type DatabaseConfig = z.output<typeof databaseConfigSchema>;
type Environment = Record<string, string | undefined>;

/** Throws an error that names every missing or invalid variable. */
export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

/** For commands that need nothing but the database. */
export function parseDatabaseConfig(environment: Environment): DatabaseConfig {
  return parseEnvironment(databaseConfigSchema, environment);
}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
