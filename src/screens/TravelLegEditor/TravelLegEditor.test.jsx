import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderPersonalEvent } from '../../../dev/testing/personalEvent';
import { pressButton } from '../../../dev/testing/pressButton';

it('announces the duration to screen readers', async () => {
  const leg = { departAt: '2027-05-08T07:00:00.000Z', arriveAt: '2027-05-08T08:20:00.000Z' };
  const { openWeekend } = await renderPersonalEvent([['travelLeg', leg]]);
  await openWeekend();
  await pressButton(/Munich/);
  await pressButton('Edit');
  await screen.findByText('Takes 1 h 20 min');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Takes 1 h 20 min');
});
