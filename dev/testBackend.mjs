import { migrateDatabase, startApiProcess } from './apiProcess.mjs';
import { startMailSink } from './mailSink.mjs';
import { createTemporaryDatabase, queryAsOwner, queryAsUser } from './postgres.mjs';

/**
 * The real server on a temporary migrated database, with a mail sink, all on free ports.
 * `processCount` servers share the database; `apiUrl` is the first of `apiUrls`.
 */
export async function startTestBackend({ processCount = 1 } = {}) {
  const database = await createTemporaryDatabase();
  const mailSink = await startMailSink();
  const apiProcesses = [];

  async function startApi(port) {
    const api = await startApiProcess({ databaseUrl: database.url, smtpUrl: mailSink.url, port });
    apiProcesses.push(api);
  }

  function stopApi() {
    return Promise.all(apiProcesses.splice(0).map(api => api.stop('SIGKILL')));
  }

  async function stop() {
    await stopApi();
    await Promise.all([mailSink.stop(), database.drop()]);
  }

  try {
    await migrateDatabase(database.url);
    while (apiProcesses.length < processCount) {
      await startApi();
    }
  } catch (error) {
    await stop();
    throw error;
  }

  const ports = apiProcesses.map(api => api.port);
  const apiUrls = apiProcesses.map(api => api.url);
  return {
    apiUrl: apiUrls[0],
    apiUrls,
    getApiPids: () => apiProcesses.map(api => api.pid),
    databaseUrl: database.url,
    fetch: (...parameters) => fetch(...parameters),
    mailSink,
    queryAsOwner: (sql, params) => queryAsOwner(database.url, sql, params),
    queryAsUser: (userId, sql, params) => queryAsUser(database.url, userId, sql, params),
    /** Kills the servers without a graceful shutdown. */
    stopApi,
    /** Starts them again on the same ports. */
    async restartApi() {
      await stopApi();
      await Promise.all(ports.map(startApi));
    },
    stop,
  };
}
