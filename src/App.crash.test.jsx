import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../dev/api/account.mjs';
import { createMemoryServer } from '../dev/memoryServer/createMemoryServer';
import { renderApp } from '../dev/testing/renderApp';

const RENDER_ERROR = new Error('MapView failed to render');

function ThrowingMapView() {
  throw RENDER_ERROR;
}

const pressFirst = async name =>
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
const openTab = async name => fireEvent.press(await screen.findByRole('tab', { name }));

/** Queues a new display name while offline, then opens a sheet whose map throws. */
async function crashWithQueuedChange() {
  const account = await createAccount(createMemoryServer());
  await account.create('event', { name: 'Track day', venueLat: 50.4372, venueLng: 5.9714 });
  const app = await renderApp({
    account,
    now: '2027-05-01T08:00:00.000Z',
    MapView: ThrowingMapView,
  });
  await screen.findAllByText('Track day');
  await app.setConnected(false);

  await openTab('Settings');
  fireEvent.press(await screen.findByText(account.email));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Robin Keller');
  await pressFirst('Save');
  await screen.findByText('1 waiting');

  await openTab('Season');
  await pressFirst(/Track day/);
  fireEvent.press(await screen.findByText('Route du Circuit 55, 4970 Stavelot, Belgium'));
  await screen.findByText('Something went wrong');
  return { account, ...app };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

it('returns to Season with the change still queued', async () => {
  await crashWithQueuedChange();

  await pressFirst('Back to Season');

  expect(await screen.findAllByText('Track day')).toHaveLength(2);
  await openTab('Settings');
  expect(await screen.findByText('1 waiting')).toBeVisible();
});

it('sends the queued change while the crash screen is shown', async () => {
  const { account, setConnected } = await crashWithQueuedChange();

  await setConnected(true);

  await waitFor(async () =>
    expect((await account.pullScope('user')).users).toMatchObject([
      { displayName: 'Robin Keller' },
    ]),
  );
});
