import { screen } from '@testing-library/react-native';
import { createAccount } from '../api/account.mjs';
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { renderApp } from './renderApp';

test('starts signed in and shows what the in-memory server holds', async () => {
  const account = await createAccount(createMemoryServer());
  await account.create('event', { name: 'Track day' });

  await renderApp({ account, now: '2027-04-27T09:00:00Z' });

  expect(await screen.findAllByText('Track day')).not.toHaveLength(0);
});
