import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueuedBadge } from '../../components/Badge';
import { ICON_BY_VEHICLE_KIND } from '../../components/entityIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatMemberNames } from '../../i18n/memberNames';
import { formatPlateOrNumber } from '../../i18n/rowTitles';
import { spacing } from '../../theme';

/** What holds for the whole weekend: the venue, the user's own travel, and the team's vehicles. */
export const WeekendFooter = memo(function Footer({ view, isViewAs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, vehicles, memberships } = view;

  const getVehicleSubtitle = vehicle => {
    const name = formatMemberNames(memberships, [vehicle.driverMembershipId]);
    const driverText = name && t('weekend.vehicle.driver', { name });
    return [formatPlateOrNumber(vehicle), driverText].filter(Boolean).join(' · ');
  };

  return (
    <View style={styles.footer}>
      <ListGroup label={t('weekend.gettingThere')}>
        <ListRow
          icon={MapPin}
          title={event.venueName || t('weekend.venue.label')}
          subtitle={event.venueAddress}
          onPress={() => navigation.navigate('VenueDetails', { eventId: event.id })}
        />
        {!isViewAs && (
          <ListRow
            icon={Plus}
            color="accent"
            title={t('weekend.leg.add')}
            onPress={() => navigation.navigate('TravelLegEditor', { eventId: event.id })}
          />
        )}
      </ListGroup>
      {vehicles.length > 0 && (
        <ListGroup label={t('weekend.vehicle.heading')}>
          {vehicles.map(vehicle => (
            <ListRow
              key={vehicle.id}
              icon={ICON_BY_VEHICLE_KIND[vehicle.kind]}
              title={vehicle.label}
              subtitle={getVehicleSubtitle(vehicle)}
              badge={vehicle.isQueued && <QueuedBadge />}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
