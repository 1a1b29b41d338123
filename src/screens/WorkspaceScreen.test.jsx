import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../dev/api/account.mjs';
import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { renderApp } from '../../dev/testing/renderApp';

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Opens a workspace tab as Jo, the second of two managers; Mia is invited. */
async function renderWorkspace(tabLabel) {
  const backend = createMemoryServer();
  const owner = await createAccount(backend, { displayName: 'Maren Lindqvist' });
  const account = await createAccount(backend, { displayName: 'Jo Okafor' });
  const team = await owner.createTeam({ name: 'Nordkamm Racing' });
  const membership = await owner.addMember(team, account, { role: 'manager' });
  await owner.invite(team, 'mia@example.com');
  const event = await owner.createTeamEvent(team);
  const app = await renderApp({ account, now: '2027-05-06T08:00:00.000Z' });
  await pressByRole('tab', 'Teams');
  await pressByRole('button', /Nordkamm Racing/);
  await pressByRole('tab', tabLabel);
  const pullTeam = () => owner.pullScope(`team:${team.id}`);
  return { ...app, owner, membership, event, pullTeam };
}

it('withdraws an invitation', async () => {
  const { pullTeam } = await renderWorkspace('Crew');
  await pressByRole('button', /mia@example.com/);
  await pressByRole('button', 'Withdraw invitation');
  await pressByRole('button', 'Withdraw');
  await waitFor(async () => expect((await pullTeam()).memberships).toHaveLength(2));
});

it('resends an invitation', async () => {
  await renderWorkspace('Crew');
  await pressByRole('button', /mia@example.com/);
  await pressByRole('button', 'Resend invitation');
  expect(await screen.findByText('The invitation was sent again.')).toBeOnTheScreen();
});

it('says that resending needs a connection', async () => {
  const { setConnected } = await renderWorkspace('Crew');
  await setConnected(false);
  await pressByRole('button', /mia@example.com/);
  await pressByRole('button', 'Resend invitation');
  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

it('asks a manager before they step down', async () => {
  await renderWorkspace('Crew');
  await pressByRole('button', /Jo Okafor \(you\)/);
  fireEvent(await screen.findByRole('switch', { name: 'Manager' }), 'valueChange', false);
  await pressByRole('button', 'Save');
  await pressByRole('button', 'Step down');
  expect(await screen.findByText('You no longer manage this team')).toBeOnTheScreen();
});

it('explains a removal that arrives while the workspace is open', async () => {
  const { owner, membership, setConnected } = await renderWorkspace('Events');
  await setConnected(false);
  await owner.update('membership', membership.id, { status: 'removed' });
  await setConnected(true);
  expect(await screen.findByText('You’re no longer in this team')).toBeOnTheScreen();
});

it('queues a new team name while offline', async () => {
  const { setConnected, pullTeam } = await renderWorkspace('Events');
  await setConnected(false);
  await pressByRole('button', 'Team settings');
  await pressByRole('button', 'Name and colour');
  fireEvent.changeText(await screen.findByLabelText('Team name'), 'Nordkamm GT');
  await pressByRole('button', 'Save');
  await screen.findByText('Queued');
  await setConnected(true);
  await waitFor(async () => expect((await pullTeam()).teams[0].name).toBe('Nordkamm GT'));
});

it('assigns a member once when their cell is tapped twice at once', async () => {
  const { owner, event, setConnected } = await renderWorkspace('Availability');
  const cell = await screen.findByRole('button', { name: 'Jo Okafor, Fri 7 May, free' });
  await setConnected(false);
  fireEvent.press(cell);
  fireEvent.press(cell);
  await screen.findByText('Jo Okafor is on 6 Hours of Spa');
  await setConnected(true);
  await waitFor(() => expect(screen.queryByLabelText('Queued')).toBeNull());
  expect((await owner.pullScope(`event:${event.id}`)).eventAssignments).toHaveLength(1);
  expect(screen.getByText('Jo Okafor is on 6 Hours of Spa')).toBeOnTheScreen();
});

it('starts the next vehicle with an empty name after "Save and add another"', async () => {
  await renderWorkspace('Vehicles');
  await pressByRole('button', 'Add vehicle');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Spare chassis');
  await pressByRole('button', 'Save and add another');
  await screen.findByText(/Spare chassis.*added|Added.*Spare chassis/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
