import { USER_SCOPE_KEY } from '../domain/scopes.js';
import { getServerRecordsInScopes } from './recordRepository.js';
import { selectRow, selectRows, selectScopeRows } from './selectRows.js';
import { IS_OWN_MEMBERSHIP } from './teamQueries.js';

export function getProfile(execute, { userId }) {
  return selectRow(execute, 'user', userId);
}

export function listBlocks(execute) {
  return selectScopeRows(execute, {
    scopeKey: USER_SCOPE_KEY,
    entity: 'personalBlock',
    order: "data ->> 'startDate', data ->> 'endDate'",
  });
}

export async function listSyncedBlocks(execute) {
  const records = await getServerRecordsInScopes(execute, [USER_SCOPE_KEY]);
  return [...records.values()]
    .filter(({ entity, row }) => entity === 'personalBlock' && row)
    .map(({ row }) => row);
}

export function listInvites(execute) {
  return selectScopeRows(execute, {
    scopeKey: USER_SCOPE_KEY,
    entity: 'invite',
    order: "data ->> 'teamName' COLLATE NOCASE",
  });
}

export function listTravelLegs(execute, { userId }) {
  return selectRows(
    execute,
    `rowid IN (
       SELECT rowid FROM records WHERE scope_key = ? AND entity = 'travelLeg'
       UNION ALL
       SELECT rowid FROM records AS leg WHERE entity = 'travelLeg'
         AND membership_id IN (SELECT entity_id FROM records WHERE ${IS_OWN_MEMBERSHIP})
         AND EXISTS (SELECT 1 FROM records WHERE scope_key = leg.scope_key AND entity = 'event')
     ) ORDER BY data ->> 'departAt', entity_id`,
    [USER_SCOPE_KEY, userId],
  );
}
