import { createEmitter } from '../domain/observable.js';
import { getScopeCollections } from '../domain/scopes.js';

/**
 * @typedef {object} Transaction
 * @property {import('../database/openDatabase.js').Execute} execute
 * @property {string} userId
 * @property {string} now The instant at which the transaction started.
 * @property {(records: Array<{ entity: string, scopeKey: string }>) => void} reportRecords
 * @property {(scopeKeys: string[]) => void} reportScopes
 */

/**
 * Wraps an account's database so that each committed write tells subscribers what it changed, as
 * a list of distinct `{ entity, scopeKey }`.
 */
export function createAccountStore({ database, userId, getNow }) {
  const commits = createEmitter();

  /** Runs `task(transaction, ...parameters)`, and resolves after the subscribers have finished. */
  async function write(task, ...parameters) {
    const dataChanges = new Map();
    const reportRecords = records =>
      records.forEach(({ entity, scopeKey }) =>
        dataChanges.set(`${entity}:${scopeKey}`, { entity, scopeKey }),
      );
    const reportScopes = scopeKeys =>
      reportRecords(
        scopeKeys.flatMap(scopeKey =>
          getScopeCollections(scopeKey).map(([, entity]) => ({ entity, scopeKey })),
        ),
      );
    const result = await database.write(execute =>
      task({ execute, userId, now: getNow(), reportRecords, reportScopes }, ...parameters),
    );
    if (dataChanges.size > 0) {
      await commits.emit([...dataChanges.values()]);
    }
    return result;
  }

  return {
    /** Runs `query(execute, ...parameters)`. */
    read: (query, ...parameters) => database.read(execute => query(execute, ...parameters)),
    write,
    subscribe: commits.subscribe,
  };
}
