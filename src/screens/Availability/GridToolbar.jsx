import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/dateFormat.js';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { MAX_GRID_FONT_SCALE } from './gridLayout';

/** The month in view, which opens the month picker, then "Today" and the conflict count. */
export function GridToolbar({ date, conflictCount, onPressMonth, onPressToday, onPressConflicts }) {
  const { t } = useTranslation();
  const monthText = formatDate(date, 'shortMonthYear');
  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={t('availability.chooseMonth', { month: monthText })}
        onPress={onPressMonth}
        style={[styles.button, styles.month]}
      >
        <Text variant="subheading" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {monthText}
        </Text>
        <Icon source={ChevronDown} color="textMuted" size={18} />
      </Touchable>
      {conflictCount > 0 && (
        <Touchable onPress={onPressConflicts} style={styles.button}>
          <Badge
            tone="danger"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            icon={TriangleAlert}
            label={t('availability.conflictCount', { count: conflictCount })}
          />
        </Touchable>
      )}
      <Touchable onPress={onPressToday} style={styles.button}>
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {t('availability.today')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.edge,
  },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  month: { marginRight: 'auto' },
});
