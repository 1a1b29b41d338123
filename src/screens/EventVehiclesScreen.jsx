import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, BadgeRow, QueuedBadge } from '../components/Badge';
import { Card } from '../components/Card';
import { EditableEvent } from '../components/EditableEvent';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { CheckRow } from '../components/ListRow';
import { ListScreen } from '../components/ListScreen';
import { BackHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { useImmediateSave } from '../components/useImmediateSave';
import { getOverlap } from '../domain/calendarDate.js';
import { toggleIds } from '../domain/toggleIds.js';
import { useEvents } from '../hooks/useEvents';
import { formatMemberNames } from '../i18n/memberNames';
import { formatPlateOrNumber } from '../i18n/rowTitles';
import { spacing } from '../theme';

/** The team's vehicles, ticked when they go to this event. Params: `eventId`. */
export function EventVehiclesScreen({ route }) {
  return (
    <EditableEvent eventId={route.params.eventId}>
      {eventDetail => <EventVehicles eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function EventVehicles({ eventDetail: { event, vehicles, memberships } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveImmediately = useImmediateSave();
  const concurrentEvents = (useEvents().data ?? []).filter(
    other => other.id !== event.id && other.status !== 'cancelled' && getOverlap(other, event),
  );

  const openEditor = params =>
    navigation.navigate('VehicleEditor', { teamId: event.teamId, ...params });

  const toggleVehicle = vehicle => {
    const fields = { eventIds: toggleIds(vehicle.eventIds, [event.id]) };
    saveImmediately([{ entity: 'vehicle', operation: 'update', entityId: vehicle.id, fields }]);
  };

  const renderVehicle = ({ item: vehicle }) => {
    const otherEvent = concurrentEvents.find(({ id }) => vehicle.eventIds.includes(id));
    const isGoing = vehicle.eventIds.includes(event.id);
    const details = [
      t(`common.vehicleKind.${vehicle.kind}`),
      formatPlateOrNumber(vehicle),
      formatMemberNames(memberships, [vehicle.driverMembershipId]),
    ];
    return (
      <Card style={styles.card}>
        <View style={styles.content}>
          <CheckRow
            title={vehicle.label}
            subtitle={details.filter(Boolean).join(' · ')}
            isChecked={isGoing}
            onPress={() => toggleVehicle(vehicle)}
          />
          {(otherEvent || vehicle.isQueued) && (
            <BadgeRow style={styles.badges}>
              {otherEvent && (
                <Badge
                  tone={isGoing ? 'danger' : 'warning'}
                  label={t('event.vehicles.overlap', { name: otherEvent.name })}
                />
              )}
              {vehicle.isQueued && <QueuedBadge />}
            </BadgeRow>
          )}
        </View>
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('event.vehicles.edit', { name: vehicle.label })}
          onPress={() => openEditor({ vehicleId: vehicle.id })}
        />
      </Card>
    );
  };

  return (
    <ListScreen
      header={<BackHeader eyebrow={event.name} title={t('event.vehicles.title')} />}
      emptyState={
        <EmptyState
          icon={Truck}
          title={t('event.vehicles.emptyTitle')}
          message={t('event.vehicles.emptyMessage')}
        />
      }
      addLabel={t('event.vehicles.add')}
      onAdd={() => openEditor({ eventId: event.id })}
      ListHeaderComponent={
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t('event.vehicles.hint')}
        </Text>
      }
      data={vehicles}
      keyExtractor={vehicle => vehicle.id}
      renderItem={renderVehicle}
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  content: { flex: 1 },
  badges: { marginLeft: 34, marginBottom: 10 },
});
