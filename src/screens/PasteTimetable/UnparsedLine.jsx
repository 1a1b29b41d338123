import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getZoneCity } from '../../domain/time.js';
import { createStyleHook, spacing } from '../../theme';

/** A line that is not a session, with the cause. Pressing it adds the session by hand. */
export function UnparsedLine({ line, event, onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reason = t(`timetable.reason.${line.reason}`, {
    dates: formatDateRange(event),
    city: getZoneCity(event.venueTz),
  });
  return (
    <Card accessibilityHint={t('timetable.review.addHint')} onPress={onAdd} style={styles.card}>
      <View style={styles.texts}>
        <Text numberOfLines={3}>{line.text.replace(/\s+/g, ' ').trim()}</Text>
        <Text variant="captionStrong" color="warning">
          {t('timetable.review.lineReason', { lineNumber: line.lineNumber, reason })}
        </Text>
      </View>
      <Icon source={Plus} color="textMuted" />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
