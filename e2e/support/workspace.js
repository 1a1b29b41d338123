export const TEAM_NAME = 'Nordkamm Racing';

/** A team that Maren Lindqvist manages, with Jo Okafor as its one other member. */
export async function createTeamWithMember(createAccount, membershipFields) {
  const manager = await createAccount({ displayName: 'Maren Lindqvist' });
  const member = await createAccount({ displayName: 'Jo Okafor' });
  const team = await manager.createTeam({ name: TEAM_NAME });
  const membership = await manager.addMember(team, member, membershipFields);
  return { manager, member, team, membership };
}

export function openTeamsTab(page) {
  return page.getByRole('tab', { name: /^Teams/ }).click();
}

/** Opens the workspace of `teamName` from any tab, on the workspace tab labelled `tabLabel`. */
export async function openWorkspace(page, teamName, tabLabel = 'Events') {
  await openTeamsTab(page);
  await page.getByRole('button', { name: teamName }).click();
  await page.getByRole('tab', { name: tabLabel }).click();
}

/** Everything that the phone's database holds, as one string. */
export async function dumpDeviceDatabase(phone) {
  const tables = await phone.querySqlite("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = await Promise.all(
    tables.map(({ name }) => phone.querySqlite(`SELECT * FROM ${name}`)),
  );
  return JSON.stringify(rows);
}
