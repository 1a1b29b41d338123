import { useNavigation } from '@react-navigation/native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Plane from 'lucide-react-native/icons/plane';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getBusyRangesByUserId, listEventCrew } from '../../domain/eventCrew.js';
import { listPlannedLegs } from '../../domain/eventTravel.js';
import { groupRoomsByHotel, listCrewWithoutRoom } from '../../domain/rooms.js';
import { useBusyRanges } from '../../hooks/useBusyRanges';

const VEHICLE_KINDS = ['racecar', 'truck'];

/** A personal event has no crew or vehicles. An empty list is skipped in favour of its editor. */
export function LogisticsGroup({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, team, hotels, vehicles } = eventDetail;
  const busyRangesByUserId = getBusyRangesByUserId(useBusyRanges(team?.id).data ?? [], event);
  const crew = listEventCrew(eventDetail);
  const flaggedCrew = event.status === 'cancelled' ? [] : crew;
  const busyCount = flaggedCrew.filter(({ userId }) => busyRangesByUserId.has(userId)).length;
  const roomlessCount = flaggedCrew.length > 0 ? listCrewWithoutRoom(eventDetail).length : 0;
  const legCount = listPlannedLegs(eventDetail).length;
  const eventVehicles = vehicles.filter(vehicle => vehicle.eventIds.includes(event.id));
  const addLabel = t('event.overview.add');

  const hotelSummary =
    groupRoomsByHotel(hotels).length === hotels.length
      ? hotels.length
      : t('event.hotel.roomCount', { count: hotels.length });
  const vehicleSummary = VEHICLE_KINDS.flatMap(kind => {
    const count = eventVehicles.filter(vehicle => vehicle.kind === kind).length;
    return count > 0 ? [t(`event.vehicles.${kind}Count`, { count })] : [];
  }).join(', ');

  const openRoute = (routeName, params) =>
    navigation.navigate(routeName, { eventId: event.id, ...params });

  return (
    <ListGroup label={t(team ? 'event.overview.logistics' : 'event.overview.personalLogistics')}>
      {team && (
        <ListRow
          icon={Users}
          title={t('event.crew.title')}
          badge={
            busyCount > 0 && (
              <Badge tone="danger" label={t('event.crew.busyCount', { count: busyCount })} />
            )
          }
          value={crew.length || addLabel}
          onPress={() => openRoute('EventCrew')}
        />
      )}
      <ListRow
        icon={BedDouble}
        title={t('event.hotel.listTitle')}
        badge={
          roomlessCount > 0 && (
            <Badge
              tone="warning"
              label={t('event.hotel.roomlessCount', { count: roomlessCount })}
            />
          )
        }
        value={roomlessCount > 0 ? undefined : hotelSummary || addLabel}
        onPress={() => openRoute(hotels.length > 0 ? 'EventHotels' : 'HotelEditor')}
      />
      <ListRow
        icon={Plane}
        title={t('event.travel.title')}
        value={legCount > 0 ? t('event.travel.legCount', { count: legCount }) : addLabel}
        onPress={() =>
          legCount > 0
            ? openRoute('EventTravel')
            : openRoute('TravelLegEditor', { isTeamBooking: Boolean(team) })
        }
      />
      {team && (
        <ListRow
          icon={Truck}
          title={t('event.vehicles.title')}
          value={vehicleSummary || addLabel}
          onPress={() => openRoute('EventVehicles')}
        />
      )}
    </ListGroup>
  );
}
