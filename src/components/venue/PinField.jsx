import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates, parseCoordinates } from '../../domain/coordinates.js';
import { useServices } from '../../hooks/useServices';
import { radii, spacing } from '../../theme';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { ModalSheet } from '../Sheet';

/** The venue's pin, typed or pasted into the form value `pinText`, or tapped on a map. */
export function PinField() {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { field } = useController({ name: 'pinText' });
  const [isPicking, setIsPicking] = useState(false);
  const pin = parseCoordinates(field.value) ?? { latitude: null, longitude: null };
  const hasPin = pin.latitude !== null;
  const closeMap = () => setIsPicking(false);

  return (
    <View style={styles.container}>
      <TextField
        isOptional
        name="pinText"
        label={t('event.venue.pin')}
        placeholder={t('event.venue.pinPlaceholder')}
        hint={hasPin && t('event.venue.pinSet', { coordinates: formatCoordinates(pin) })}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          field.value !== '' && (
            <IconButton
              variant="plain"
              icon={X}
              label={t('event.venue.removePin')}
              onPress={() => field.onChange('')}
            />
          )
        }
      />
      {MapView && (
        <Button
          isCompact
          variant="secondary"
          icon={MapPin}
          label={t(hasPin ? 'event.venue.movePin' : 'event.venue.pickPin')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <ModalSheet
          eyebrow={hasPin ? formatCoordinates(pin) : t('event.venue.noPin')}
          title={t('event.venue.tapMap')}
          isScrollable={false}
          footer={<Button label={t('common.done')} onPress={closeMap} />}
          onClose={closeMap}
        >
          <View style={styles.mapFrame}>
            <MapView
              {...pin}
              style={StyleSheet.absoluteFill}
              onSelectCoordinate={coordinates => field.onChange(formatCoordinates(coordinates))}
            />
          </View>
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  mapFrame: {
    flex: 1,
    marginHorizontal: spacing.edge,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
