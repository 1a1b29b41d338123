import { screen } from '@testing-library/react-native';
import path from 'node:path';
import { createAccount } from '../dev/api/account.mjs';
import { createMemoryServer } from '../dev/memoryServer/createMemoryServer';
import { renderApp } from '../dev/testing/renderApp';

const NOW = '2027-05-01T08:00:00.000Z';

async function startWithEvent() {
  const account = await createAccount(createMemoryServer());
  await account.create('event', { name: 'Track day' });
  const { services } = await renderApp({ account, now: NOW });
  await screen.findAllByText('Track day');
  return { account, services };
}

// Jest evaluates every static import, whereas Metro also defers each one until its first use.
const listEvaluatedModules = pattern =>
  Object.keys(require.cache)
    .map(filePath => path.relative(path.dirname(__dirname), filePath))
    .filter(filePath => pattern.test(filePath));

it('shows the stored season while no request completes', async () => {
  const { account, services } = await startWithEvent();
  screen.unmount();

  await renderApp({
    account,
    now: NOW,
    sqlite: services.sqlite,
    fetch: () => new Promise(() => {}),
  });

  expect(await screen.findAllByText('Track day')).toHaveLength(2);
});

it('evaluates no screen other than Season', async () => {
  await startWithEvent();

  expect(listEvaluatedModules(/^src\/screens\/(?!Season\/)/)).toEqual([
    'src/screens/SeasonScreen.jsx',
  ]);
});

it.each([
  ['editor', /^src\/(components\/form|domain\/forms)\/|\/(react-hook-form|@hookform|@vvo)\//],
  ['workspace', /^src\/domain\/(availability|eventCrew|crewAssignments)/],
  ['map', /VenueMap|\/react-native-maps\//],
  ['import or export', /^src\/domain\/(timetable|calendarExport)|\/(papaparse|ical\.js)\//],
])('evaluates no %s code', async (_name, pattern) => {
  await startWithEvent();

  expect(listEvaluatedModules(pattern)).toEqual([]);
});
