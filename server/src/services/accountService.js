import { withUserTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import { findAccountById, updatePasswordHash } from '../repositories/accountRepository.js';
import { deleteCodes } from '../repositories/codeRepository.js';
import {
  endMemberships,
  listSolelyManagedTeams,
  lockTeamsOfUser,
  markDeletionRequested,
} from '../repositories/deletionRepository.js';
import { listExportSections } from '../repositories/exportRepository.js';
import { revokeFamiliesOfUser } from '../repositories/tokenRepository.js';
import { hashPassword, withVerifiedPassword } from './passwordService.js';
import { issueTokenPair } from './tokenService.js';

async function withConfirmedPassword(context, { userId, password }, operation) {
  const { user } = await findAccountById(context.pool, userId);
  const credentials = { email: user.email, password, errorCode: 'INVALID_PASSWORD' };
  return withVerifiedPassword(context, credentials, operation);
}

export async function changePassword(context, userId, { currentPassword, newPassword }) {
  const passwordHash = await hashPassword(newPassword);
  return withConfirmedPassword(context, { userId, password: currentPassword }, async client => {
    await updatePasswordHash(client, userId, passwordHash);
    await deleteCodes(client, userId);
    await revokeFamiliesOfUser(client, userId);
    return issueTokenPair(context, client, userId);
  });
}

/** Ends all access at once. The purge job deletes the rows after PURGE_DELAY_DAYS. */
export function deleteAccount(context, userId, password) {
  return withConfirmedPassword(context, { userId, password }, async client => {
    // Without the locks, two managers who leave at the same time each count the other.
    await lockTeamsOfUser(client, userId);
    await markDeletionRequested(client, userId);
    const teams = await listSolelyManagedTeams(client, userId);
    if (teams.length > 0) {
      throw new ApiError('LAST_MANAGER', 'The user is the only manager of these teams', teams);
    }
    await endMemberships(client, userId);
    await deleteCodes(client, userId);
    await revokeFamiliesOfUser(client, userId);
  });
}

export async function exportAccount({ pool }, userId) {
  const { user } = await findAccountById(pool, userId);
  const data = await withUserTransaction(pool, userId, listExportSections, {
    isReadOnlySnapshot: true,
  });
  return { exportedAt: new Date().toISOString(), user, data };
}
