import { withOwnerTransaction } from '../database/transactions.js';
import { deleteUserRows, listUsersDueForPurge } from '../repositories/deletionRepository.js';

/**
 * Purges each due account in its own transaction, so that one failure does not delay the others.
 * Returns the number of purged accounts, or throws the first failure after trying all of them.
 */
export async function purgeAccounts(pool) {
  const users = await listUsersDueForPurge(pool);
  const errors = [];
  for (const user of users) {
    try {
      await withOwnerTransaction(pool, client => deleteUserRows(client, user));
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
  return users.length;
}
