import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderPersonalEvent } from '../../../dev/testing/personalEvent';
import { pressButton } from '../../../dev/testing/pressButton';

const ROWS = [
  ['session'],
  ['travelLeg', { bookingRef: 'K7Q2LM' }],
  ['personalBlock', { reason: 'family' }],
];

async function getSharedContent({ calls }) {
  await waitFor(() => expect(calls.shareFile).toHaveLength(1));
  return calls.shareFile[0].content;
}

function listSummaries(content) {
  return content.match(/(?<=^SUMMARY:).*/gm);
}

it('shares the day sheet of the open day', async () => {
  const { services, openWeekend } = await renderPersonalEvent(ROWS);
  await openWeekend();
  await pressButton('Share');
  await pressButton('Share day sheet');
  await waitFor(() =>
    expect(services.calls.shareText[0].message).toBe(
      '6 Hours of Spa · Sat 8 May\nSpa-Francorchamps · Track time · UTC+2\n\n10:00–11:00 Free Practice',
    ),
  );
});

it('shares an event as a calendar file', async () => {
  const { services, openWeekend } = await renderPersonalEvent(ROWS);
  await openWeekend();
  await pressButton('Share');
  fireEvent.press(await screen.findByRole('tab', { name: 'Calendar file' }));
  await pressButton('Share calendar file');
  expect(listSummaries(await getSharedContent(services))).toEqual([
    '6 Hours of Spa',
    'Free Practice',
    'Flight: Munich to Brussels',
  ]);
});

it('shares the whole season without its private details', async () => {
  const { services } = await renderPersonalEvent(ROWS);
  await pressButton('Share season');
  fireEvent(await screen.findByLabelText('Past dates too'), 'valueChange', true);
  fireEvent(await screen.findByLabelText('Your blocked days'), 'valueChange', true);
  await pressButton('Share calendar file');
  const content = await getSharedContent(services);
  expect(listSummaries(content)).toHaveLength(4);
  expect(content).not.toMatch(/K7Q2LM|family|time ?off/i);
});

it('says when the share menu fails', async () => {
  const sharing = { shareFile: () => Promise.reject(new Error('No space left on device')) };
  await renderPersonalEvent(ROWS, { sharing });
  await pressButton('Share season');
  await pressButton('Share calendar file');
  expect(await screen.findByText('That couldn’t be shared. Try again.')).toBeOnTheScreen();
});
