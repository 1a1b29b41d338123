/** The `sqlite` service for the preview: real SQLite in a worker, with files that survive a reload. */
export function createBrowserSqlite() {
  const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), { type: 'module' });
  const pendingRequests = new Map();
  let lastRequestId = 0;

  worker.onmessage = ({ data: { requestId, result, errorMessage } }) => {
    const { resolve, reject } = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (errorMessage === undefined) {
      resolve(result);
    } else {
      reject(new Error(errorMessage));
    }
  };

  function sendCommand(command, ...parameters) {
    return new Promise((resolve, reject) => {
      lastRequestId += 1;
      pendingRequests.set(lastRequestId, { resolve, reject });
      worker.postMessage({ requestId: lastRequestId, command, parameters });
    });
  }

  return {
    async open(name) {
      await sendCommand('open', name);
      return {
        execute: (sql, params) => sendCommand('execute', name, sql, params),
        close: () => sendCommand('close', name),
      };
    },
    remove: name => sendCommand('remove', name),
    listNames: () => sendCommand('listNames'),
    /** For tests: runs `sql` on the database that the app has open. */
    async queryOpenDatabase(sql, params) {
      const [name] = await sendCommand('listOpenNames');
      return sendCommand('execute', name, sql, params);
    },
  };
}
