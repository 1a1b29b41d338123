import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ICON_BY_ITEM_ENTITY } from '../../components/entityIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ROWS_KEY_BY_ENTITY } from '../../domain/timeline.js';

export function TimetableGroup({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const eventId = eventDetail.event.id;
  const unassignedCount = eventDetail.scheduleItems.filter(item => item.needsAssignee).length;
  const context = eventDetail.team ? 'team' : 'personal';

  return (
    <ListGroup label={t('event.overview.timetable')}>
      {Object.entries(ROWS_KEY_BY_ENTITY).map(([entity, rowsKey]) => (
        <ListRow
          key={entity}
          icon={ICON_BY_ITEM_ENTITY[entity]}
          title={t(`event.${entity}.listTitle`, { context })}
          badge={
            entity === 'scheduleItem' &&
            unassignedCount > 0 && (
              <Badge
                tone="warning"
                label={t('event.overview.unassignedCount', { count: unassignedCount })}
              />
            )
          }
          value={eventDetail[rowsKey].length || t('event.overview.add')}
          onPress={() => navigation.navigate('EventItems', { eventId, entity })}
        />
      ))}
      <ListRow
        icon={ClipboardPaste}
        color="accent"
        title={t('timetable.paste.title')}
        onPress={() => navigation.navigate('PasteTimetable', { eventId })}
      />
    </ListGroup>
  );
}
