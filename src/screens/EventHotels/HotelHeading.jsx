import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** The name and address that `rooms` share. */
export function HotelHeading({ rooms }) {
  const { t } = useTranslation();
  const [{ name, address }] = rooms;
  return (
    <View style={styles.container}>
      <SectionHeading
        title={name}
        detail={rooms.length > 1 && t('event.hotel.roomCount', { count: rooms.length })}
      />
      {address !== '' && (
        <Text variant="caption" color="textMuted">
          {address}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
});
