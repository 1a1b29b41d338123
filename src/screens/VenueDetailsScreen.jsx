import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { AddressRow, DetailRow, DetailSheet } from '../components/DetailSheet';
import { ListGroup } from '../components/ListGroup';
import { MissingSheet } from '../components/MissingContent';
import { useOpenMap } from '../components/useOpenMap';
import { getUtcNoon } from '../domain/calendarDate.js';
import { getVenuePin } from '../domain/coordinates.js';
import { formatOffset, getZoneCity } from '../domain/time.js';
import { useEventRow } from '../hooks/useEventRow';
import { useServices } from '../hooks/useServices';
import { radii } from '../theme';

/** The venue's pin, address and zone. Params: `eventId`. */
export function VenueDetailsScreen({ route }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const openMap = useOpenMap();
  const { row: event } = useEventRow(route.params.eventId, detail => detail.event);

  if (!event) {
    return event === null ? <MissingSheet /> : null;
  }

  const pin = getVenuePin(event);
  const location = { ...pin, address: event.venueAddress || event.venueName };
  const footer = (pin || location.address !== '') && (
    <Button
      icon={Navigation}
      label={t('weekend.venue.openMap')}
      onPress={() => openMap(location)}
    />
  );

  return (
    <DetailSheet
      eyebrow={t('weekend.venue.label')}
      title={event.venueName || event.name}
      footer={footer}
    >
      {pin && MapView && (
        <View style={styles.mapFrame}>
          <MapView {...pin} style={StyleSheet.absoluteFill} />
        </View>
      )}
      <ListGroup>
        {Boolean(event.venueAddress) && <AddressRow location={location} />}
        <DetailRow
          label={t('weekend.venue.timeZone')}
          value={t('common.timeZone.value', {
            city: getZoneCity(event.venueTz),
            offset: formatOffset(getUtcNoon(event.startDate), event.venueTz),
          })}
        />
      </ListGroup>
    </DetailSheet>
  );
}

const styles = StyleSheet.create({
  mapFrame: { height: 200, borderRadius: radii.card, overflow: 'hidden' },
});
