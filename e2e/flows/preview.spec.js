import { DEMO_NOW, expect, test } from '../support/fixtures';

async function countEventScopes(phone) {
  const rows = await phone.querySqlite("SELECT 1 FROM scopes WHERE scope_key LIKE 'event:%'");
  return rows.length;
}

test('keeps the demo season in SQLite across an offline restart', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.freelancer, { now: DEMO_NOW });
  await expect(async () => expect(await countEventScopes(phone)).toBe(15)).toPass();

  await phone.goOffline();
  await phone.restart();

  await expect(async () => expect(await countEventScopes(phone)).toBe(15)).toPass();
});
