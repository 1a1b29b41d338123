import { i18n } from '../i18n/i18n';
import { Badge } from './Badge';
import { Text } from './Text';

/** The result of `getCountdown` in words. A cancelled event has none. */
export function CountdownLabel({ countdown: { state, dayCount } }) {
  if (state === 'cancelled') {
    return null;
  }
  const label = i18n.t(`season.countdown.${state}`, { dayCount });
  if (state === 'live') {
    return <Badge tone="live" label={label} />;
  }
  return (
    <Text variant="captionStrong" color={state === 'finished' ? 'textMuted' : 'text'}>
      {label}
    </Text>
  );
}
