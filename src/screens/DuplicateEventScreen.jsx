import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditableEvent } from '../components/EditableEvent';
import { DateField } from '../components/form/DateTimeFields';
import { EditorSheet } from '../components/form/EditorSheet';
import { setFormValues } from '../components/form/setFormValues';
import { TextField } from '../components/form/TextField';
import { useEditorForm } from '../components/form/useEditorForm';
import { showToast } from '../components/Toast';
import { VenueFields } from '../components/venue/VenueFields';
import { addDays, countDays } from '../domain/calendarDate.js';
import { createId } from '../domain/createId.js';
import { formatDateRange } from '../domain/dateFormat.js';
import { duplicateEventRows } from '../domain/duplicateEvent.js';
import { createEventChange, eventFormSchema, getEventValues } from '../domain/forms/eventForm.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { PartChecklist } from './DuplicateEvent/PartChecklist';

const ALL_PARTS = { hasSessions: true, hasScheduleItems: true, hasMeals: true, hasCrew: true };

/** Copies an event to new dates and a new venue. Params: `eventId`. */
export function DuplicateEventScreen({ route }) {
  return (
    <EditableEvent isSheet eventId={route.params.eventId}>
      {eventDetail => <DuplicateForm eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function DuplicateForm({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { event } = eventDetail;
  const [eventId] = useState(createId);
  const [parts, setParts] = useState(ALL_PARTS);
  // The venue starts empty, so that the old zone, address and pin cannot follow a new name.
  const form = useEditorForm({
    schema: eventFormSchema,
    defaultValues: { ...getEventValues(null), name: event.name },
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ['startDate', 'endDate'] });
  const dayCount = countDays(event);

  const handleSave = async values => {
    const newEvent = { ...values, id: eventId };
    const { changes, adjustedCount } = duplicateEventRows(eventDetail, newEvent, parts);
    await saveChanges([createEventChange(values, { eventId, teamId: event.teamId }), ...changes]);
    navigation.replace('EventOverview', { eventId });
    showToast(
      adjustedCount > 0
        ? { isError: true, message: t('event.editor.adjusted', { count: adjustedCount }) }
        : {
            message: t(
              event.teamId ? 'timetable.duplicate.draftSaved' : 'timetable.duplicate.saved',
            ),
          },
    );
  };

  return (
    <EditorSheet
      form={form}
      eyebrow={`${event.name} · ${formatDateRange(event)}`}
      title={t('timetable.duplicate.title')}
      saveLabel={t(event.teamId ? 'timetable.duplicate.createDraft' : 'event.editor.create')}
      onSave={handleSave}
    >
      <TextField name="name" label={t('event.editor.name')} autoCapitalize="words" />
      <DateField
        name="startDate"
        label={t('common.startDate')}
        pickerDefault={addDays(event.startDate, 7)}
        hint={t(endDate ? 'timetable.duplicate.dates' : 'timetable.duplicate.length', {
          count: dayCount,
          dates: endDate && formatDateRange({ startDate, endDate }),
        })}
        onPick={date => setFormValues(form, { endDate: addDays(date, dayCount - 1) })}
      />
      <VenueFields>
        <PartChecklist eventDetail={eventDetail} parts={parts} onChange={setParts} />
      </VenueFields>
    </EditorSheet>
  );
}
