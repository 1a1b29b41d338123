import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { Badge } from './Badge';
import { CountdownLabel } from './CountdownLabel';
import { DatedRow } from './DatedRow';
import { EventCard } from './EventCard';
import { getCountdown } from '../domain/countdown.js';
import { useDateClock } from '../hooks/useDateClock';
import { usePrefetchEvent } from '../hooks/usePrefetchEvent';
import { i18n } from '../i18n/i18n';

function describeConflicts(event, conflicts) {
  if (conflicts.length > 1) {
    return i18n.t('season.overlap.several', { count: conflicts.length });
  }
  const [conflict] = conflicts;
  if (conflict.block) {
    return i18n.t(`season.overlap.${conflict.block.type}`);
  }
  const otherEvent = conflict.event.id === event.id ? conflict.otherEvent : conflict.event;
  return i18n.t('season.overlap.event', { name: otherEvent.name });
}

export function EventRow({ event, conflicts }) {
  // Conflicts are new objects after each write, whereas their label compares by value.
  const conflictLabel = conflicts.length > 0 && describeConflicts(event, conflicts);
  return <LabelledEventRow event={event} conflictLabel={conflictLabel} />;
}

const LabelledEventRow = memo(function Row({ event, conflictLabel }) {
  const navigation = useNavigation();
  const prefetchEvent = usePrefetchEvent();
  const countdown = getCountdown(event, useDateClock());
  const badges = [
    event.changeCount > 0 && (
      <Badge
        key="changes"
        tone="warning"
        label={i18n.t('season.changes', { count: event.changeCount })}
      />
    ),
    conflictLabel && (
      <Badge key="conflicts" tone="danger" icon={TriangleAlert} label={conflictLabel} />
    ),
  ];

  return (
    <DatedRow date={event.startDate} isMuted={['finished', 'cancelled'].includes(countdown.state)}>
      <EventCard
        event={event}
        badges={badges}
        trailing={<CountdownLabel countdown={countdown} />}
        onPressIn={() => prefetchEvent(event.id)}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
    </DatedRow>
  );
});
