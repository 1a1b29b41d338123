import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createNodeSqlite } from '../../../dev/fakes/nodeSqlite';
import { renderPersonalEvent } from '../../../dev/testing/personalEvent';
import { pressButton } from '../../../dev/testing/pressButton';

async function renderShiftSheet(rows = [['session']], serviceOptions = {}) {
  const app = await renderPersonalEvent(rows, serviceOptions);
  await app.openWeekend();
  fireEvent.press((await screen.findAllByText(/^On track/))[0]);
  await pressButton('Running late?');
  await screen.findByText(/^Move \d item/);
  return app;
}

it('moves by single minutes after the step is changed', async () => {
  await renderShiftSheet();
  await pressButton(/steps of 5/);
  await pressButton('1 minute earlier');
  expect(await screen.findByLabelText('Free Practice, 10:14, was 10:00')).toBeOnTheScreen();
});

it('undoes a move that was made offline', async () => {
  const { setConnected } = await renderShiftSheet();
  await setConnected(false);
  await pressButton('Move 1 item');
  await screen.findByText('1 item moved 15 min later');
  await pressButton('Undo');
  await screen.findByText('Times are back as they were');
  await waitFor(() => expect(screen.queryAllByText('10:15')).toHaveLength(0));
  expect(screen.getByText('11:00')).toBeOnTheScreen();
});

it('shows an error when the undo cannot read the database', async () => {
  const sqlite = createNodeSqlite();
  const openSpy = jest.spyOn(sqlite, 'open');
  const { setConnected } = await renderShiftSheet([['session']], { sqlite });
  await setConnected(false);
  await pressButton('Move 1 item');
  await screen.findByText('1 item moved 15 min later');
  const connection = await openSpy.mock.results[0].value;
  const { execute } = connection;
  // Only the lookup of rows by key selects these columns.
  connection.execute = (sql, params) =>
    sql.startsWith('SELECT entity, entity_id')
      ? Promise.reject(new Error('disk I/O error'))
      : execute(sql, params);

  await pressButton('Undo');

  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
});

/** Moves Free Practice and a qualifying, then has another device delete the sessions `titles`. */
async function moveThenDelete(titles) {
  const qualifying = {
    title: 'Qualifying',
    startsAt: '2027-05-08T12:00:00.000Z',
    endsAt: '2027-05-08T13:00:00.000Z',
  };
  const app = await renderShiftSheet([['session'], ['session', qualifying]]);
  await pressButton('Move 2 items');
  await screen.findByText('2 items moved 15 min later');
  await waitFor(async () =>
    expect(await app.pullSessions()).toContainEqual(
      expect.objectContaining({ startsAt: '2027-05-08T12:15:00.000Z' }),
    ),
  );
  const sessions = await app.pullSessions();
  for (const { id } of sessions.filter(session => titles.includes(session.title))) {
    await app.account.delete('session', id);
  }
  await app.setConnected(false);
  await app.setConnected(true);
  await waitFor(() => expect(screen.queryAllByText('Qualifying')).toHaveLength(0));
  return app;
}

it('undoes the rest of a move when one item was deleted meanwhile', async () => {
  const { pullSessions } = await moveThenDelete(['Qualifying']);
  await pressButton('Undo');
  await screen.findByText('Times are back as they were');
  await waitFor(async () =>
    expect(await pullSessions()).toMatchObject([{ startsAt: '2027-05-08T08:00:00.000Z' }]),
  );
});

it('says so when every moved item was deleted meanwhile', async () => {
  await moveThenDelete(['Free Practice', 'Qualifying']);
  await pressButton('Undo');
  expect(await screen.findByText(/^Nothing to undo/)).toBeOnTheScreen();
});
