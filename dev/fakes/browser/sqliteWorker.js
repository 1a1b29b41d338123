// Runs SQLite on the origin private file system, whose synchronous API exists only in workers.
import initializeSqlite from '@sqlite.org/sqlite-wasm';

// Each account needs a database file and a journal file.
const FILE_CAPACITY = 24;

const databases = new Map();

// The files have one owner at a time: the lock waits for the worker of the previous page load, or
// of another tab, and is held until this worker ends.
const poolPromise = new Promise(resolve => {
  navigator.locks.request('sqlite', () => {
    resolve();
    return new Promise(() => {});
  });
})
  .then(() => initializeSqlite())
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({ initialCapacity: FILE_CAPACITY }));

function closeDatabase(_pool, name) {
  databases.get(name)?.close();
  databases.delete(name);
}

const commands = {
  open(pool, name) {
    if (!databases.has(name)) {
      databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
    }
  },
  execute(_pool, name, sql, params) {
    if (!databases.has(name)) {
      throw new Error(`The connection to database "${name}" is closed.`);
    }
    return databases.get(name).selectObjects(sql, params?.length ? params : undefined);
  },
  close: closeDatabase,
  remove(pool, name) {
    closeDatabase(pool, name);
    pool.unlink(`/${name}`);
  },
  listNames: pool => pool.getFileNames().map(path => path.slice(1)),
  listOpenNames: () => [...databases.keys()],
};

self.onmessage = async ({ data: { requestId, command, parameters } }) => {
  try {
    self.postMessage({ requestId, result: commands[command](await poolPromise, ...parameters) });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
