import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MAX_SHIFT_MINUTES } from '../../domain/shiftItemTimes.js';
import { useServices } from '../../hooks/useServices';
import { spacing, typography } from '../../theme';

const PRESET_MINUTES = [10, 15, 30, 60];
const COARSE_STEP_MINUTES = 5;
const FINE_STEP_MINUTES = 1;

function formatSigned(minuteCount) {
  return minuteCount === 0 ? '0' : `${minuteCount > 0 ? '+' : '−'}${Math.abs(minuteCount)}`;
}

export function MinuteStepper({ minuteCount, onChange }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [stepMinutes, setStepMinutes] = useState(COARSE_STEP_MINUTES);
  const otherStepMinutes =
    stepMinutes === COARSE_STEP_MINUTES ? FINE_STEP_MINUTES : COARSE_STEP_MINUTES;
  useAnnouncement(formatSigned(minuteCount));

  const handleChange = value => {
    haptics.notifySelection();
    onChange(value);
  };

  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('timetable.shift.earlier', { count: stepMinutes })}
          isDisabled={minuteCount - stepMinutes < -MAX_SHIFT_MINUTES}
          onPress={() => handleChange(minuteCount - stepMinutes)}
        />
        <Touchable
          accessibilityHint={t('timetable.shift.changeStep', { count: otherStepMinutes })}
          onPress={() => setStepMinutes(otherStepMinutes)}
          style={styles.value}
        >
          <Text variant="display" style={styles.number}>
            {formatSigned(minuteCount)}
          </Text>
          <Text variant="label" color="textMuted" style={styles.unit}>
            {t(minuteCount < 0 ? 'timetable.shift.minutesEarlier' : 'timetable.shift.minutes')}
            <Text variant="label" color="accent">
              {t('timetable.shift.step', { count: stepMinutes })}
            </Text>
          </Text>
        </Touchable>
        <IconButton
          icon={Plus}
          label={t('timetable.shift.later', { count: stepMinutes })}
          isDisabled={minuteCount + stepMinutes > MAX_SHIFT_MINUTES}
          onPress={() => handleChange(minuteCount + stepMinutes)}
        />
      </View>
      <View role="radiogroup" aria-label={t('timetable.shift.minutes')} style={styles.presets}>
        {PRESET_MINUTES.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={formatSigned(preset)}
            isSelected={preset === minuteCount}
            onPress={() => handleChange(preset)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  value: { width: 200, flexShrink: 1, alignItems: 'center' },
  number: { fontVariant: typography.time.fontVariant },
  unit: { textAlign: 'center' },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
