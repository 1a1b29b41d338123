import { buildCreate } from '../../dev/api/changes.mjs';
import { createTestDevice } from '../../dev/testing/sync/testDevice';

describe.each([
  ['EVENT_ROW_LIMIT', 2000, 'session', { eventId: 'event-id' }],
  ['TEAM_EVENT_LIMIT', 2000, 'event', { teamId: 'team-id' }],
  ['TEAM_MEMBER_LIMIT', 500, 'membership', { teamId: 'team-id' }],
  ['BLOCK_LIMIT', 5000, 'personalBlock', {}],
])('%s', (code, limit, entity, fields) => {
  test(`allows ${limit} rows, and refuses a save that exceeds them as a whole`, async () => {
    const device = await createTestDevice();
    const saveRows = length =>
      device.account.saveChanges(Array.from({ length }, () => buildCreate(entity, fields)));
    await saveRows(limit - 1);

    await expect(saveRows(2)).rejects.toMatchObject({ code, limit });
    await saveRows(1);

    expect(device.getStatus().waitingCount).toBe(limit);
  });
});
