import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getMonth } from '../../domain/calendarDate.js';
import { formatDate } from '../../domain/dateFormat.js';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

// The narrowest screen on which the large title fits beside three buttons.
const MIN_TITLE_SCREEN_WIDTH = 360;

/** The month's name and arrows. Away from the current month, today's date leads back to it. */
export function MonthHeader({ month, today, onStep, onToday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const monthLabel = formatDate(month, 'monthYear');
  useAnnouncement(monthLabel);
  const textProps = {
    variant: width < MIN_TITLE_SCREEN_WIDTH ? 'heading' : 'title',
    maxFontSizeMultiplier: 1.1,
  };

  return (
    <View style={styles.row}>
      <Text role="heading" aria-label={monthLabel} style={styles.title} {...textProps}>
        {formatDate(month, 'shortMonth')}{' '}
        <Text color="textDisabled" {...textProps}>
          {formatDate(month, 'year')}
        </Text>
      </Text>
      {month !== getMonth(today) && (
        <Touchable
          aria-label={t('planner.goToToday', { date: formatDate(today, 'dayMonth') })}
          onPress={onToday}
          style={styles.todayButton}
        >
          <View style={styles.todayIcon}>
            <Text variant="badge" color="accent" maxFontSizeMultiplier={1}>
              {formatDate(today, 'day')}
            </Text>
          </View>
        </Touchable>
      )}
      <IconButton
        icon={ChevronLeft}
        label={t('planner.previousMonth')}
        onPress={() => onStep(-1)}
      />
      <IconButton icon={ChevronRight} label={t('planner.nextMonth')} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  todayButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  todayIcon: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderTopWidth: 4,
    borderRadius: 5,
    borderColor: colors.accent,
  },
}));
