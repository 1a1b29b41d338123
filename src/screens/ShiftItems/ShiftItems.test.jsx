import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderPersonalEvent } from '../../../dev/testing/personalEvent';
import { pressButton } from '../../../dev/testing/pressButton';

async function renderShiftSheet() {
  const app = await renderPersonalEvent([['session']]);
  await app.openWeekend();
  fireEvent.press(await screen.findByText(/^On track/));
  await pressButton('Running late?');
  await screen.findByText('Move 1 item');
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
