import { StartupError, loadConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function handleSignals(server, logger) {
  let isStopping = false;
  async function stopProcess(signal) {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    process.exit(0);
  }
  process.on('SIGTERM', stopProcess);
  process.on('SIGINT', stopProcess);
}

// Node's default handlers print the whole error, including row values in its message.
function handleProcessErrors(logger) {
  // pg-boss does not await the query that marks a job as done, and that query fails while
  // PostgreSQL restarts. The job then expires and is retried, so the process can continue.
  process.on('unhandledRejection', error => logger.error({ error }, 'Unhandled rejection'));
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });
}

try {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  handleProcessErrors(logger);
  const server = await startServer(config, logger);
  handleSignals(server, logger);
  logger.info({ port: server.port }, 'Server listening');
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
