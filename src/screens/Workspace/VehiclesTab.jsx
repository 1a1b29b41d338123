import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, QueuedBadge } from '../../components/Badge';
import { CardRow } from '../../components/CardRow';
import { ICON_BY_VEHICLE_KIND } from '../../components/entityIcons';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { useListContentStyle } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { EmptyTab } from '../../components/team/EmptyTab';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getMemberName } from '../../domain/members.js';
import { findVehicleOverlap, selectEvents } from '../../domain/vehicles.js';
import { formatPlateOrNumber } from '../../i18n/rowTitles';
import { radii, spacing, useTeamColors } from '../../theme';

function buildListItems(vehicles) {
  return Object.keys(ICON_BY_VEHICLE_KIND).flatMap(kind => {
    const group = vehicles.filter(vehicle => vehicle.kind === kind);
    return group.length > 0 ? [{ id: kind, isHeading: true }, ...group] : [];
  });
}

export function VehiclesTab({ teamDetail, schedule, onAdd }) {
  const { t } = useTranslation();
  const listContentStyle = useListContentStyle();

  const renderItem = ({ item }) =>
    item.isHeading ? (
      <SectionHeading title={t(`workspace.vehicles.heading.${item.id}`)} style={styles.heading} />
    ) : (
      <VehicleCard vehicle={item} teamDetail={teamDetail} schedule={schedule} />
    );

  if (teamDetail.vehicles.length === 0) {
    return <EmptyTab tab="vehicles" icon={ICON_BY_VEHICLE_KIND.truck} onAdd={onAdd} />;
  }

  return (
    <List
      data={buildListItems(teamDetail.vehicles)}
      keyExtractor={item => item.id}
      getItemType={item => (item.isHeading ? 'heading' : 'vehicle')}
      renderItem={renderItem}
      contentContainerStyle={listContentStyle}
      refreshControl={<SyncRefreshControl />}
    />
  );
}

function VehicleCard({ vehicle, teamDetail: { team, memberships }, schedule: { today, events } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tint, onTint } = useTeamColors(team.colour);
  const driver = memberships.find(member => member.id === vehicle.driverMembershipId);
  const vehicleEvents = selectEvents(events, vehicle.eventIds);
  const overlap = findVehicleOverlap(vehicleEvents, today);
  const details = [
    formatPlateOrNumber(vehicle),
    driver ? getMemberName(driver) : t('workspace.vehicle.noDriver'),
    t('teams.eventCount', { count: vehicleEvents.length }),
  ];

  return (
    <CardRow
      leading={
        <View style={[styles.tile, { backgroundColor: tint }]}>
          <Icon source={ICON_BY_VEHICLE_KIND[vehicle.kind]} tintColor={onTint} size={24} />
        </View>
      }
      title={vehicle.label}
      subtitle={details.filter(Boolean).join(' · ')}
      badges={[
        overlap && (
          <Badge
            key="overlap"
            tone="danger"
            icon={TriangleAlert}
            label={t('workspace.vehicle.overlapTitle', { dates: formatDateRange(overlap) })}
          />
        ),
        vehicle.isQueued && <QueuedBadge key="queued" />,
      ]}
      onPress={() =>
        navigation.navigate('VehicleEditor', { teamId: team.id, vehicleId: vehicle.id })
      }
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  card: { marginBottom: spacing.sm },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
