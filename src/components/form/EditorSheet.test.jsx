import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../../dev/api/account.mjs';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { renderPersonalEvent } from '../../../dev/testing/personalEvent';
import { pressButton, pressButtonTwice } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

test('a double tap on Save creates one row', async () => {
  const app = await renderPersonalEvent();
  await app.openWeekend();
  await pressButton('Add a session');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Warm-up');

  await pressButtonTwice('Save');

  await waitFor(async () => expect(await app.pullSessions()).not.toEqual([]));
  expect(await screen.findAllByText(/^On track/)).toHaveLength(1);
});

test('saving an untouched profile keeps the name that another device set meanwhile', async () => {
  const account = await createAccount(createMemoryServer(), { displayName: 'Alex Morgan' });
  const { setConnected } = await renderApp({ account });
  await screen.findByText('No events yet');
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(/Alex Morgan/);
  await screen.findByLabelText('Your name');
  await account.update('user', account.id, { displayName: 'Alex Lindqvist' });
  await setConnected(false);
  await setConnected(true);
  await screen.findByText('Alex Lindqvist', { includeHiddenElements: true });

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Your name')).toBeNull());
  expect(screen.queryByText('Alex Lindqvist')).toBeOnTheScreen();
});
