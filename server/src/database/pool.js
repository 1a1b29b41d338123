import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
// Below the app's 15-second request timeout, so that the app receives the error response.
const STATEMENT_TIMEOUT_MS = 10_000;
// Applies when PostgreSQL does not answer at all, and therefore cannot cancel the statement.
const RESPONSE_TIMEOUT_MS = 12_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// The default parser turns a DATE into a Date at local midnight, which shifts it by the time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

export function createPool({ databaseUrl, size, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    application_name: 'gridcall',
    keepAlive: true,
    // Queries that are issued without awaiting the previous one share a round trip.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Row policies inflate cost estimates, which would start JIT compilation for trivial queries.
    options: '-c jit=off -c TimeZone=UTC -c DateStyle=ISO',
  });
  // An unhandled 'error' event ends the process. The pool emits it for idle connections only, so
  // each client has its own listener; the pool replaces the connection in both cases.
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', error => logger.debug({ error }, 'Idle database connection removed'));
  return pool;
}
