import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createAccount } from '../dev/api/account.mjs';
import { createMemoryServer } from '../dev/memoryServer/createMemoryServer';
import { renderApp } from '../dev/testing/renderApp';
import { Text } from './components/Text';

// Both still render as usual; the spies count the renders.
jest.mock('./components/Text', () => ({
  Text: jest.fn(jest.requireActual('./components/Text').Text),
}));
jest.mock('@shopify/flash-list', () => {
  const actual = jest.requireActual('@shopify/flash-list');
  return { ...actual, FlashList: jest.fn(props => <actual.FlashList {...props} />) };
});

const MINUTE_MS = 60_000;
const SETTLE_MS = 1000;

async function pressByRole(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
}

const SCREEN_OPENERS = {
  Season: () => screen.findByText(/Free Practice/),
  async Planner() {
    await pressByRole('tab', 'Planner');
    await screen.findByRole('heading', { name: 'May 2027' });
  },
  async 'a weekend'() {
    await pressByRole('button', /6 Hours of Spa/);
    await screen.findByRole('timer');
  },
  async Availability() {
    await pressByRole('tab', 'Teams');
    await pressByRole('button', /^Nordkamm Racing/);
    await pressByRole('tab', 'Availability');
    await screen.findByTestId('availability-crew');
  },
};

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listRenderedTexts = () => [
  ...new Set(Text.mock.calls.map(([{ children }]) => [children].flat().filter(Boolean).join(''))),
];

/** Opens a screen as a manager at 09:31 on a live weekend, whose next session starts at 10:00. */
async function openScreen(screenName) {
  const backend = createMemoryServer();
  const account = await createAccount(backend);
  const team = await account.createTeam({ name: 'Nordkamm Racing' });
  await account.addMember(team, await createAccount(backend));
  const event = await account.createTeamEvent(team, {}, [team.membership]);
  await account.create('session', { eventId: event.id });
  await account.create('personalBlock', { startDate: '2027-05-20', endDate: '2027-05-21' });
  const fetch = jest.fn(backend.fetch);
  const app = await renderApp({ account, fetch, now: '2027-05-08T07:31:00.000Z' });
  await SCREEN_OPENERS[screenName]();
  await advanceTime(SETTLE_MS);
  [Text, FlashList, fetch].forEach(spy => spy.mockClear());
  return { ...app, fetch };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(Object.keys(SCREEN_OPENERS))(
  'renders no list or text of %s for a sync that changes nothing',
  async screenName => {
    const { fetch } = await openScreen(screenName);
    const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl);

    fireEvent(refreshControl, 'refresh');
    await waitFor(() => expect(fetch).toHaveBeenCalledTimes(1));
    await advanceTime(SETTLE_MS);

    expect(FlashList).not.toHaveBeenCalled();
    expect(listRenderedTexts()).toEqual([]);
  },
);

// Season stays mounted behind the other screens.
const SEASON_NEXT_STEP = '10:00 · Free Practice';

it.each([
  ['Season', [SEASON_NEXT_STEP]],
  ['Planner', [SEASON_NEXT_STEP]],
  ['a weekend', [SEASON_NEXT_STEP, 'Next · in 28 min', 'Free Practice', '10:00', '09:32']],
  ['Availability', [SEASON_NEXT_STEP]],
])('renders only the times of %s for a minute tick', async (screenName, expectedTexts) => {
  await openScreen(screenName);

  await advanceTime(MINUTE_MS);

  expect(FlashList).not.toHaveBeenCalled();
  expect(listRenderedTexts()).toEqual(expectedTexts);
});
