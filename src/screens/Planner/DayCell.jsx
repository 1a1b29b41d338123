import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { ICON_BY_TRAVEL_MODE } from '../../components/entityIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/dateFormat.js';
import { i18n } from '../../i18n/i18n';
import { createStyleHook, radii, spacing } from '../../theme';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

const MARK_SIZE = 12;
const HINT = i18n.t('planner.day.hint');

/** A `Day` of the grid. It lies under the week's bars. */
export const DayCell = memo(function Cell({
  date,
  hasConflict,
  travelMode,
  isToday,
  isInMonth,
  onOpen,
}) {
  const styles = useStyles();
  const dateColor = isInMonth ? 'text' : 'textMuted';
  const labelParts = [
    formatDate(date, 'full'),
    isToday && i18n.t('planner.day.today'),
    travelMode && i18n.t('planner.day.travel'),
    hasConflict && i18n.t('planner.day.overlap'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={HINT}
      onPress={() => onOpen('BlockEditor', { date })}
      style={styles.cell}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <Text
          variant={isInMonth || isToday ? 'rowTitle' : 'body'}
          color={isToday ? 'textInverse' : dateColor}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
      {(hasConflict || Boolean(travelMode)) && (
        <View style={styles.marks}>
          {hasConflict && (
            <Icon source={TriangleAlert} color="danger" size={MARK_SIZE} strokeWidth={2.4} />
          )}
          {travelMode && (
            <Icon source={ICON_BY_TRAVEL_MODE[travelMode]} color="textMuted" size={MARK_SIZE} />
          )}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  cell: { flex: 1, alignItems: 'center', paddingTop: spacing.xs },
  date: { minWidth: 29, height: 29, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: radii.full, backgroundColor: colors.accent },
  marks: { position: 'absolute', top: spacing.xs, right: 0, gap: spacing.xxs },
}));
