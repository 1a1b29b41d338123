import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAccount } from '../../dev/api/account.mjs';
import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { renderApp } from '../../dev/testing/renderApp';

const PRESS_DURATION_MS = 60;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens a weekend with its sessions in the render that follows the press', async () => {
  const account = await createAccount(createMemoryServer());
  // The hero reads the next event in any case.
  await account.create('event', { startDate: '2027-05-02', endDate: '2027-05-02' });
  const event = await account.create('event', {
    name: 'Track day',
    startDate: '2027-05-08',
    endDate: '2027-05-08',
  });
  await account.create('session', { eventId: event.id, title: 'Sighting laps' });
  await renderApp({ account, now: '2027-05-01T08:00:00.000Z' });
  const row = await screen.findByRole('button', { name: /Track day/ });

  fireEvent(row, 'pressIn');
  await act(() => jest.advanceTimersByTimeAsync(PRESS_DURATION_MS));
  fireEvent.press(row);

  expect(screen.getAllByText('Sighting laps')).not.toHaveLength(0);
});
