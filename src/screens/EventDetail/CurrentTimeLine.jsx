import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { formatTabTime } from '../../domain/timeline.js';
import { useNow } from '../../hooks/useNow';
import { createStyleHook, radii, spacing } from '../../theme';

export function CurrentTimeLine({ timeZone, tabDate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { now } = useNow();
  const time = formatTabTime(now, { timeZone, tabDate });
  return (
    <View
      accessible
      role="timer"
      aria-label={t('weekend.currentTime', { time })}
      style={styles.row}
    >
      <Text variant="badge" color="success" style={styles.time}>
        {time}
      </Text>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.edge,
    paddingBottom: 6,
  },
  time: { minWidth: 56, paddingRight: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.success },
  line: { flex: 1, height: 2, backgroundColor: colors.success },
}));
