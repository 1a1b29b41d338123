import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getZoneCity } from '../../domain/time.js';
import { listDayOffsets } from '../../domain/timeline.js';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

/** Names the zone of the day's times, beside the "Only mine" filter. */
export function TimelineToolbar({ venueTz, date, canFilter, isOnlyMine, onOnlyMineChange }) {
  const { t } = useTranslation();
  const { timeZone, isHomeTime } = useDisplayZone(venueTz);
  const [before, after] = listDayOffsets(date, { venueTz, timeZone });
  const offset = after ? t('weekend.offsetChange', { before, after }) : before;

  return (
    <View style={styles.toolbar}>
      <Text variant="caption" color="textMuted" style={styles.zone}>
        {isHomeTime
          ? t('weekend.homeTime', { city: getZoneCity(timeZone), offset })
          : t('weekend.trackTime', { offset })}
      </Text>
      {canFilter && (
        <Touchable
          role="checkbox"
          aria-checked={isOnlyMine}
          onPress={() => onOnlyMineChange(!isOnlyMine)}
          style={styles.toolbar}
        >
          {isOnlyMine && <Icon source={Check} color="accent" size={16} strokeWidth={3} />}
          <Text variant="captionStrong" color="accent">
            {t('weekend.onlyMine')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  zone: { flex: 1 },
});
