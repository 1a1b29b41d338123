import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { splitOccupants } from '../../domain/forms/hotelForm.js';
import { spacing } from '../../theme';

const ROOM_SIZE_BY_OPTION = { together: null, pairs: 2, singles: 1 };

/** Turns the people picked for a new room into several rooms at once. */
export function RoomSizeField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'roomSize' });
  const memberIds = useWatch({ name: 'memberIds' });
  const options = Object.keys(ROOM_SIZE_BY_OPTION);
  const selectedOption = options.find(option => ROOM_SIZE_BY_OPTION[option] === field.value);
  const roomCount = splitOccupants({ memberIds, roomSize: field.value }).length;

  return (
    <View style={styles.container}>
      <SegmentedTabs
        tabs={options.map(value => ({ value, label: t(`event.hotel.roomSize.${value}`) }))}
        value={selectedOption}
        onChange={option => field.onChange(ROOM_SIZE_BY_OPTION[option])}
      />
      <Text variant="caption" color="textMuted">
        {t(`event.hotel.roomSizeHint.${selectedOption}`, {
          rooms: t('event.hotel.roomCount', { count: roomCount }),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
