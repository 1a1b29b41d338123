import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ICON_BY_TRAVEL_MODE, ICON_BY_VEHICLE_KIND } from '../../components/entityIcons';
import { formatDate, formatDateTime } from '../../domain/dateFormat.js';
import { formatArrivalTime } from '../../domain/timeline.js';
import { useDateClock } from '../../hooks/useDateClock';
import { formatPlateOrNumber, getLegTitle } from '../../i18n/rowTitles';
import { spacing, useIsLargeText } from '../../theme';
import { LogisticsCard } from './LogisticsCard';

const MIN_CARD_WIDTH = 160;

function getCardWidth({ cardCount, frameWidth, isLargeText }) {
  const contentWidth = frameWidth - 2 * spacing.edge;
  const halfWidth = (contentWidth - spacing.sm) / 2;
  return cardCount === 1 || isLargeText ? contentWidth : Math.max(halfWidth, MIN_CARD_WIDTH);
}

/** The member's hotel, travel and vehicle. Legs that have arrived move to the end. */
export const LogisticsCards = memo(function Cards({ view, changes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now } = useDateClock();
  const isLargeText = useIsLargeText();
  const { width: frameWidth } = useSafeAreaFrame();
  const eventId = view.event.id;

  const describeHotel = hotel => ({
    row: hotel,
    icon: BedDouble,
    label: [t('weekend.hotel.label'), hotel.note].filter(Boolean).join(' · '),
    title: hotel.name,
    lines: [
      t('weekend.hotel.stay', {
        checkIn: formatDate(hotel.checkIn, 'weekdayDay'),
        checkOut: formatDate(hotel.checkOut, 'weekdayDay'),
      }),
    ],
    address: hotel.address,
    onPress: () => navigation.navigate('HotelDetails', { eventId, hotelId: hotel.id }),
  });

  const describeLeg = leg => ({
    row: leg,
    icon: ICON_BY_TRAVEL_MODE[leg.mode],
    label: formatDateTime(leg.departAt, leg.departTz, 'weekdayDay'),
    title: getLegTitle(leg),
    lines: [
      t('weekend.leg.arrives', {
        time: formatArrivalTime(leg),
      }),
      leg.bookingRef && t('weekend.leg.reference', { reference: leg.bookingRef }),
    ],
    onPress: () => navigation.navigate('TravelLegDetails', { eventId, legId: leg.id }),
  });

  const describeVehicle = vehicle => ({
    row: vehicle,
    icon: ICON_BY_VEHICLE_KIND[vehicle.kind],
    label: t('weekend.vehicle.yours'),
    title: vehicle.label,
    lines: [t(`common.vehicleKind.${vehicle.kind}`), formatPlateOrNumber(vehicle)],
  });

  const cards = [
    ...view.hotels.map(describeHotel),
    ...view.travelLegs.filter(leg => leg.arriveAt >= now).map(describeLeg),
    ...view.vehicles
      .filter(vehicle => vehicle.driverMembershipId === view.membership.id)
      .map(describeVehicle),
    ...view.travelLegs.filter(leg => leg.arriveAt < now).map(describeLeg),
  ];
  const width = getCardWidth({ cardCount: cards.length, frameWidth, isLargeText });

  if (cards.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {cards.map(({ row, ...cardProps }) => (
        <LogisticsCard
          key={row.id}
          width={width}
          isQueued={row.isQueued}
          change={changes.find(change => change.entityId === row.id)}
          {...cardProps}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.edge },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.edge },
});
