import Database from 'better-sqlite3';
import { rmSync } from 'node:fs';
import path from 'node:path';

/** op-sqlite binds booleans and whole numbers as integers; better-sqlite3 does neither itself. */
function toBinding(value) {
  return typeof value === 'boolean' || Number.isSafeInteger(value) ? BigInt(value) : value;
}

/**
 * The `sqlite` service for Node, on real SQLite: in memory, or in files under `directory`. A database
 * outlives its connection until `remove`, so opening the same name again acts as an app restart.
 */
export function createNodeSqlite({ directory } = {}) {
  const databases = new Map();

  async function open(name) {
    if (!databases.has(name)) {
      databases.set(name, new Database(directory ? path.join(directory, name) : ':memory:'));
    }
    const database = databases.get(name);
    let isOpen = true;

    return {
      async execute(sql, params = []) {
        if (!isOpen) {
          throw new Error(`The connection to database "${name}" is closed.`);
        }
        const statement = database.prepare(sql);
        const bindings = params.map(toBinding);
        if (statement.reader) {
          return statement.all(bindings);
        }
        statement.run(bindings);
        return [];
      },
      async close() {
        if (isOpen && database.inTransaction) {
          database.exec('ROLLBACK');
        }
        isOpen = false;
      },
    };
  }

  async function remove(name) {
    databases.get(name)?.close();
    databases.delete(name);
    if (directory) {
      rmSync(path.join(directory, name), { force: true });
    }
  }

  return { open, remove, listNames: () => [...databases.keys()] };
}
