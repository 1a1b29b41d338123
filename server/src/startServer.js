import { once } from 'node:events';
import { createApp } from './app.js';
import { StartupError } from './config.js';
import { createContext } from './context.js';
import { startJobs } from './jobs/startJobs.js';

// Longer than a load balancer's usual 60 seconds, and than the app's polling interval.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 50;

async function closeHttpServer(httpServer) {
  // close() ends only the connections that are idle now; the others become idle one by one.
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

/** Starts the API and the job workers. `stop()` lets running requests and jobs finish. */
export async function startServer(config, logger) {
  const context = await createContext(config, logger);
  await startJobs(context);

  const httpServer = createApp(context).listen(config.port);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, 'listening').catch(error => {
    throw new StartupError(`Cannot listen on PORT ${config.port}: ${error.code}`);
  });

  return {
    context,
    port: httpServer.address().port,
    async stop() {
      await closeHttpServer(httpServer);
      await context.close();
    },
  };
}
