import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EditableEvent } from '../components/EditableEvent';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { BackHeader } from '../components/ScreenHeader';
import { SyncBanner } from '../components/SyncBanner';
import { listEventCrew } from '../domain/eventCrew.js';
import { EventHeading } from './EventOverview/EventHeading';
import { LogisticsGroup } from './EventOverview/LogisticsGroup';
import { TimetableGroup } from './EventOverview/TimetableGroup';
import { useEventActions } from './EventOverview/useEventActions';
import { ViewAsPicker } from './EventOverview/ViewAsPicker';

/** Everything that can be planned in one event. Params: `eventId`. */
export function EventOverviewScreen({ route }) {
  return (
    <EditableEvent eventId={route.params.eventId}>
      {eventDetail => <EventOverview eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function EventOverview({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useEventActions(eventDetail);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const { event, team } = eventDetail;
  const eventId = event.id;
  const status = !team && event.status === 'draft' ? 'published' : event.status;

  const handleViewAs = viewAsMembershipId => {
    setIsPickingMember(false);
    navigation.push('EventDetail', { eventId, viewAsMembershipId });
  };

  const mainActionByStatus = {
    draft: {
      label: t('event.publish.action', { count: listEventCrew(eventDetail).length }),
      onPress: actions.publishEvent,
    },
    published: {
      label: t('event.overview.openWeekend'),
      onPress: () => navigation.navigate('EventDetail', { eventId }, { pop: true }),
    },
    cancelled: { label: t('event.overview.restore'), onPress: actions.restoreEvent },
  };

  const header = (
    <BackHeader>
      {team && (
        <IconButton
          icon={Eye}
          label={t('event.overview.viewAs')}
          onPress={() => setIsPickingMember(true)}
        />
      )}
      <IconButton
        icon={Copy}
        label={t('timetable.duplicate.title')}
        onPress={() => navigation.navigate('DuplicateEvent', { eventId })}
      />
      <IconButton
        icon={Pencil}
        label={t('event.editor.editTitle')}
        onPress={() => navigation.navigate('EventEditor', { eventId })}
      />
    </BackHeader>
  );

  return (
    <Screen header={header} footer={<Button {...mainActionByStatus[status]} />}>
      <EventHeading eventDetail={eventDetail} />
      <SyncBanner />
      <TimetableGroup eventDetail={eventDetail} />
      <LogisticsGroup eventDetail={eventDetail} />
      <ListGroup label={t('event.overview.manage')}>
        {team && status === 'published' && (
          <ListRow
            isAction
            icon={EyeOff}
            title={t('event.unpublish.action')}
            onPress={actions.unpublishEvent}
          />
        )}
        {status !== 'cancelled' && (
          <ListRow
            isAction
            icon={Ban}
            title={t('event.cancel.action')}
            onPress={actions.cancelEvent}
          />
        )}
        <ListRow
          icon={Trash}
          color="danger"
          title={t('event.delete.action')}
          onPress={actions.deleteEvent}
        />
      </ListGroup>
      {isPickingMember && (
        <ViewAsPicker
          eventDetail={eventDetail}
          onSelect={handleViewAs}
          onClose={() => setIsPickingMember(false)}
        />
      )}
    </Screen>
  );
}
