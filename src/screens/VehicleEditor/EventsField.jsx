import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { PickerField } from '../../components/form/PickerField';
import { Notice } from '../../components/Notice';
import { getOverlap } from '../../domain/calendarDate.js';
import { formatDateRange } from '../../domain/dateFormat.js';
import { toggleIds } from '../../domain/toggleIds.js';
import { findVehicleOverlap, listOpenEvents, selectEvents } from '../../domain/vehicles.js';
import { useToday } from '../../hooks/useToday';
import { getVenueAndDates } from '../../i18n/rowTitles';
import { OptionSheet } from './OptionSheet';

const MAX_NAMED_EVENT_COUNT = 2;

/** Binds the form value `eventIds` to some of the team's `events`, and warns when two overlap. */
export function EventsField({ events }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController({ name: 'eventIds' });
  const [isPicking, setIsPicking] = useState(false);
  const selectedEvents = selectEvents(events, field.value);
  const overlap = findVehicleOverlap(selectedEvents, today);
  const label = t('workspace.tabs.events');
  const closePicker = () => setIsPicking(false);

  return (
    <>
      {events.length > 0 && (
        <PickerField
          isOptional
          icon={Flag}
          label={label}
          valueText={
            selectedEvents.length > MAX_NAMED_EVENT_COUNT
              ? t('teams.eventCount', { count: selectedEvents.length })
              : selectedEvents.map(event => event.name).join(', ')
          }
          placeholder={t('workspace.vehicle.chooseEvents')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {overlap && (
        <Notice
          tone="danger"
          title={t('workspace.vehicle.overlapTitle', { dates: formatDateRange(overlap) })}
          message={t('workspace.vehicle.overlapMessage', {
            firstName: overlap.events[0].name,
            secondName: overlap.events[1].name,
          })}
        />
      )}
      {isPicking && (
        <EventPicker
          title={label}
          events={events}
          today={today}
          selectedIds={field.value}
          onChange={field.onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}

function EventPicker({ title, events, today, selectedIds, onChange, onClose }) {
  const { t } = useTranslation();
  const selection = new Set(selectedIds);
  const openEvents = listOpenEvents(events, today);
  const openIds = new Set(openEvents.map(event => event.id));
  const selectedOpenEvents = selectEvents(openEvents, selectedIds);
  const otherEvents = events.filter(event => !openIds.has(event.id)).reverse();

  const buildOption = event => {
    const isOverlapping =
      openIds.has(event.id) &&
      selectedOpenEvents.some(other => other !== event && getOverlap(other, event));
    const closedKey =
      event.status === 'cancelled' ? 'common.eventStatus.cancelled' : 'workspace.events.past';
    return {
      key: event.id,
      title: event.name,
      subtitle: getVenueAndDates(event),
      badge: isOverlapping ? (
        <Badge tone="danger" label={t('workspace.vehicle.overlaps')} />
      ) : (
        !openIds.has(event.id) && <Badge label={t(closedKey)} />
      ),
      isChecked: selection.has(event.id),
      onPress: () => onChange(toggleIds(selectedIds, [event.id])),
    };
  };

  const shortcuts = openEvents.length > 1 && (
    <ChipRow>
      <Chip
        label={t('workspace.vehicle.allUpcoming')}
        isSelected={selectedOpenEvents.length === openEvents.length}
        onPress={() => onChange(toggleIds(selectedIds, [...openIds]))}
      />
    </ChipRow>
  );

  return (
    <OptionSheet
      title={title}
      options={[...openEvents, ...otherEvents].map(buildOption)}
      shortcuts={shortcuts}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
