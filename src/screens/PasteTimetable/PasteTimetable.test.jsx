import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderPersonalEvent } from '../../../dev/testing/personalEvent';
import { pressButton, pressButtonTwice } from '../../../dev/testing/pressButton';

const TWO_SERIES = 'Saturday\n09:00-09:30 GT3 Practice\n10:00-10:30 GT4 Practice';

async function renderPaste(text, rows) {
  const app = await renderPersonalEvent(rows);
  await app.openWeekend();
  await pressButton('Edit event');
  await pressButton('Paste a timetable');
  fireEvent.changeText(await screen.findByLabelText('Timetable text'), text);
  return app;
}

async function renderPreview(text, rows) {
  const app = await renderPaste(text, rows);
  await pressButton('Preview');
  await screen.findByText('Edit text');
  return app;
}

function expectSavedSessions({ pullSessions }, expected) {
  return waitFor(async () => expect(await pullSessions()).toMatchObject(expected));
}

it('saves only the rows that pass the filter', async () => {
  const app = await renderPreview(TWO_SERIES);
  fireEvent.changeText(await screen.findByLabelText(/^Keep only/), 'gt4');
  await pressButton('Save 1 session');
  await expectSavedSessions(app, [{ title: 'GT4 Practice' }]);
});

it('announces the summary to screen readers when it changes', async () => {
  await renderPreview(TWO_SERIES);
  fireEvent.changeText(await screen.findByLabelText(/^Keep only/), 'gt4');
  await screen.findByText('Save 1 session');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 new · 1 left out');
});

it('leaves out an unticked row', async () => {
  const app = await renderPreview(TWO_SERIES);
  fireEvent.press(await screen.findByRole('checkbox', { name: /GT4 Practice/ }));
  await pressButton('Save 1 session');
  await expectSavedSessions(app, [{ title: 'GT3 Practice' }]);
});

it('saves each session once after a double tap', async () => {
  await renderPreview(TWO_SERIES);
  await pressButtonTwice('Save 2 sessions');
  await screen.findByText('Timetable saved');
  await waitFor(() => expect(screen.queryByText('Edit text')).toBeNull());
  expect(screen.getByRole('button', { name: /Track sessions/ })).toHaveTextContent(/2$/);
});

it('saves a corrected end', async () => {
  const app = await renderPreview('Saturday\n09:00 Race');
  await pressButton('Correct Race');
  fireEvent.press(await screen.findByRole('radio', { name: '6 h' }));
  await pressButton('Apply');
  await screen.findByText(/^09:00–15:00/);
  await pressButton('Save 1 session');
  await expectSavedSessions(app, [{ endsAt: '2027-05-08T13:00:00.000Z' }]);
});

it('asks before a correction is discarded', async () => {
  await renderPreview('Saturday\n09:00 Race');
  await pressButton('Correct Race');
  fireEvent.press(await screen.findByRole('radio', { name: '6 h' }));
  await screen.findByRole('radio', { name: '6 h', checked: true });
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('adds a listed line as an unconfirmed session', async () => {
  const app = await renderPreview('Saturday\nTBC Parade');
  await pressButton(/Line 2 · Time still to be confirmed/);
  await pressButton('Add to preview');
  await pressButton('Save 1 session');
  await expectSavedSessions(app, [{ title: 'Parade', isTimeConfirmed: false }]);
});

it('asks for the day of rows that have none', async () => {
  const app = await renderPreview('09:00-10:00 Race');
  fireEvent.press(await screen.findByRole('radio', { name: 'Sun 9' }));
  await pressButton('Save 1 session');
  await expectSavedSessions(app, [{ startsAt: '2027-05-09T07:00:00.000Z' }]);
});

it('removes a session that a revision lacks, once it is ticked', async () => {
  const rows = [['session'], ['session', { title: 'Bronze test' }]];
  const app = await renderPreview('Saturday\n10:00-11:00 Free Practice', rows);
  await screen.findByText('Nothing to save');
  fireEvent.press(screen.getByRole('checkbox', { name: /Bronze test/ }));
  await pressButton('Save 1 change');
  await expectSavedSessions(app, [{ title: 'Free Practice' }]);
});

it('refuses text past the limit and names the limit', async () => {
  await renderPaste('x'.repeat(100001));
  expect(await screen.findByText(/more than 100,000 characters/)).toBeOnTheScreen();
});

it('asks before pasted text is discarded', async () => {
  await renderPreview(TWO_SERIES);
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
