import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../dev/api/account.mjs';
import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { renderApp } from '../../dev/testing/renderApp';

async function renderJoinTeam() {
  const account = await createAccount(createMemoryServer(), { email: 'jo@example.com' });
  const app = await renderApp({ account });
  fireEvent.press(await screen.findByRole('button', { name: 'Join a team' }));
  await screen.findByText('jo@example.com');
  return { ...app, account };
}

it('shares the address at which to be invited', async () => {
  const { services } = await renderJoinTeam();
  fireEvent.press(screen.getByRole('button', { name: 'Share my address' }));
  await waitFor(() => expect(JSON.stringify(services.calls.shareText)).toContain('jo@example.com'));
});

it('finds an invitation that was sent while the sheet is open', async () => {
  const { backend } = await renderJoinTeam();
  const manager = await createAccount(backend);
  await manager.invite(await manager.createTeam(), 'jo@example.com', { jobTitle: 'Strategist' });
  fireEvent.press(screen.getByRole('button', { name: 'Check for invitations' }));
  expect(await screen.findByText(/^Join as Strategist\./)).toBeOnTheScreen();
});

it('returns to the sign-in screen when the account is deleted elsewhere', async () => {
  const { account, setConnected } = await renderJoinTeam();
  await account.request('POST /account/delete', { password: account.password });
  await setConnected(false);
  await setConnected(true);
  expect(await screen.findByRole('button', { name: 'Create a free account' })).toBeOnTheScreen();
});
