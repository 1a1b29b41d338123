import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { getTabTime } from '../../domain/timeline.js';
import { i18n } from '../../i18n/i18n';
import { spacing, typography, useIsLargeText } from '../../theme';

/**
 * An item's start and end. On the later days of an item that runs overnight it reads "until".
 * `isWide` leaves room for "+1" after the start.
 */
export function TimeColumn({ item, timeZone, tabDate, isWide }) {
  const isLargeText = useIsLargeText();
  const columnStyle = isLargeText ? styles.line : [styles.column, isWide && styles.wideColumn];
  const getTime = instant => getTabTime(instant, { timeZone, tabDate });

  if (!item.isTimeConfirmed) {
    return (
      <View style={columnStyle}>
        <Text variant="time">{i18n.t('weekend.tbc')}</Text>
      </View>
    );
  }
  if (item.startDate < tabDate) {
    return (
      <View style={columnStyle}>
        <Text variant="caption" color="textMuted">
          {i18n.t('weekend.until')}
        </Text>
        <Time variant="time" {...getTime(item.endsAt)} />
      </View>
    );
  }
  return (
    <View style={columnStyle}>
      <Time
        variant="time"
        color={item.isRemoved ? 'textMuted' : 'text'}
        {...getTime(item.startsAt)}
      />
      {Boolean(item.endsAt) && (
        <Time variant="caption" color="textMuted" {...getTime(item.endsAt)} />
      )}
    </View>
  );
}

function Time({ time, suffix, ...textProps }) {
  return (
    <Text style={styles.time} {...textProps}>
      {time}
      {suffix !== '' && <Text variant="badge" color="accent">{` ${suffix}`}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  column: { width: 60 },
  wideColumn: { width: 76 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  time: { fontVariant: typography.time.fontVariant },
});
