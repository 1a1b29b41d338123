import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 8;
const MAIL_FROM_PATTERN = /^(?:[^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;

const requiredString = z.string({ error: 'is required' });

function createUrlSchema(protocols) {
  return requiredString.refine(
    value => URL.canParse(value) && protocols.includes(new URL(value).protocol),
    `must be a URL that starts with ${protocols.map(protocol => `${protocol}//`).join(' or ')}`,
  );
}

function createIntegerSchema({ min, max, defaultValue }) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .int(error)
    .min(min, error)
    .max(max, error)
    .default(defaultValue);
}

const environmentSchema = z.object({
  DATABASE_URL: createUrlSchema(['postgres:', 'postgresql:']),
  JWT_SECRET: requiredString
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
    .refine(
      value => new Set(value).size >= MIN_SECRET_DISTINCT_CHARACTERS,
      `must be random, with at least ${MIN_SECRET_DISTINCT_CHARACTERS} distinct characters`,
    ),
  SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
  MAIL_FROM: requiredString.regex(MAIL_FROM_PATTERN, 'must be "address" or "Name <address>"'),
  PORT: createIntegerSchema({ min: 0, max: 65535, defaultValue: 3000 }),
  TRUST_PROXY_HOPS: createIntegerSchema({ min: 0, max: 10, defaultValue: 0 }),
  DATABASE_POOL_SIZE: createIntegerSchema({ min: 2, max: 100, defaultValue: 10 }),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], {
      error: 'must be debug, info, warn, error or silent',
    })
    .default('info'),
});

/** A start-up failure whose message is written for the operator and contains no secret. */
export class StartupError extends Error {
  name = 'StartupError';
}

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path[0]} ${issue.message}`);
    throw new StartupError(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}

/** Reads the server's configuration, or throws a StartupError that names each invalid variable. */
export function loadConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    jwtSecret: variables.JWT_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    trustProxyHops: variables.TRUST_PROXY_HOPS,
    logLevel: variables.LOG_LEVEL,
  };
}

/** Reads DATABASE_URL alone, so that a migration run needs no other secret. */
export function loadDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
