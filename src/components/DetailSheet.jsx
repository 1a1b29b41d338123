import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useOpenMap } from './useOpenMap';

/** A sheet route that shows one row in full. */
export function DetailSheet(sheetProps) {
  const navigation = useNavigation();
  return <Sheet onClose={() => navigation.goBack()} {...sheetProps} />;
}

/** A labelled value in a `ListGroup`, which can be selected and copied. */
export function DetailRow({ label, value, hint, color }) {
  return (
    <View style={styles.row}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text selectable={!color} variant="control" color={color}>
        {value}
      </Text>
      {Boolean(hint) && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** A `DetailRow` that opens `location`, `{ address, latitude?, longitude? }`, in the map app. */
export function AddressRow({ location }) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  return (
    <Touchable
      role="link"
      accessibilityHint={t('weekend.venue.openMap')}
      onPress={() => openMap(location)}
      style={styles.link}
    >
      <DetailRow label={t('weekend.venue.address')} value={location.address} color="accent" />
      <Icon source={Navigation} color="accent" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: spacing.xs, paddingVertical: spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
