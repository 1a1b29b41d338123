import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { formatDayZone } from '../../i18n/itemTime';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

/** Names the zone of the day's times, beside the "Only mine" filter. */
export function TimelineToolbar({ venueTz, date, canFilter, isOnlyMine, onOnlyMineChange }) {
  const { t } = useTranslation();
  const displayZone = useDisplayZone(venueTz);

  return (
    <View style={styles.toolbar}>
      <Text variant="caption" color="textMuted" style={styles.zone}>
        {formatDayZone(date, { venueTz, ...displayZone })}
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
