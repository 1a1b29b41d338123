import pino from 'pino';

/**
 * Keeps an error's class, codes and stack frames and drops its message: PostgreSQL, SMTP and JSON
 * errors quote row values and addresses in `message` and `detail`.
 */
function serializeError(error) {
  const { code, severity, routine, table, constraint, syscall, responseCode } = error;
  const stack = String(error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());
  const type = error.constructor.name;
  return { type, code, severity, routine, table, constraint, syscall, responseCode, stack };
}

/** Creates the JSON logger. Log errors as `{ error }`, which applies `serializeError`. */
export function createLogger(level) {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } });
}
