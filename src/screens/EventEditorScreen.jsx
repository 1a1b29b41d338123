import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditableEvent } from '../components/EditableEvent';
import { DateField } from '../components/form/DateTimeFields';
import { EditorSheet } from '../components/form/EditorSheet';
import { FieldRow } from '../components/form/FieldFrame';
import { setFormValues } from '../components/form/setFormValues';
import { TextField } from '../components/form/TextField';
import { useEditorForm } from '../components/form/useEditorForm';
import { MissingSheet } from '../components/MissingContent';
import { showToast } from '../components/Toast';
import { VenueFields } from '../components/venue/VenueFields';
import { createId } from '../domain/createId.js';
import {
  createEventChange,
  eventFormSchema,
  getEventUpdate,
  getEventValues,
  getFollowingEndDate,
} from '../domain/forms/eventForm.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { useTeam } from '../hooks/useTeam';
import { KeepWallTimesQuestion, MoveItemsQuestion } from './EventEditor/MoveQuestions';

/** Params: `eventId` edits an event; otherwise creates one for `teamId`, or a personal one. */
export function EventEditorScreen({ route }) {
  const { eventId, teamId } = route.params ?? {};
  if (!eventId) {
    return <NewEventForm teamId={teamId} />;
  }
  return (
    <EditableEvent isSheet eventId={eventId}>
      {eventDetail => <ExistingEventForm eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function NewEventForm({ teamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { data: teamDetail } = useTeam(teamId);
  const [eventId] = useState(createId);
  const form = useEditorForm({ schema: eventFormSchema, defaultValues: getEventValues(null) });

  const handleSave = async values => {
    await saveChanges([createEventChange(values, { eventId, teamId })]);
    navigation.replace('EventOverview', { eventId });
  };

  if (teamDetail === null || teamDetail?.membership.role === 'crew') {
    return <MissingSheet />;
  }
  return (
    <EditorSheet
      form={form}
      eyebrow={teamId ? teamDetail?.team.name : t('common.personal')}
      title={t('event.editor.newTitle')}
      saveLabel={t('event.editor.create')}
      onSave={handleSave}
    >
      <NameAndDateFields form={form} />
      <VenueFields />
    </EditorSheet>
  );
}

function ExistingEventForm({ eventDetail }) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const [initialValues] = useState(() => getEventValues(eventDetail.event));
  const form = useEditorForm({ schema: eventFormSchema, defaultValues: initialValues });
  const editContext = { eventDetail, initialValues };

  const handleSave = async values => {
    const { changes, adjustedCount } = getEventUpdate(values, editContext);
    await saveChanges(changes);
    if (adjustedCount > 0) {
      showToast({ isError: true, message: t('event.editor.adjusted', { count: adjustedCount }) });
    }
  };

  return (
    <EditorSheet
      form={form}
      eyebrow={eventDetail.team?.name ?? t('common.personal')}
      title={t('event.editor.editTitle')}
      onSave={handleSave}
    >
      <NameAndDateFields form={form} />
      <MoveItemsQuestion {...editContext} />
      <VenueFields>
        <KeepWallTimesQuestion {...editContext} />
      </VenueFields>
    </EditorSheet>
  );
}

function NameAndDateFields({ form }) {
  const { t } = useTranslation();
  const startDate = useWatch({ name: 'startDate' });

  const handleStartPick = (_, previousStartDate) =>
    setFormValues(form, { endDate: getFollowingEndDate(form.getValues(), previousStartDate) });

  return (
    <>
      <TextField
        name="name"
        label={t('event.editor.name')}
        placeholder={t('event.editor.namePlaceholder')}
        autoCapitalize="words"
      />
      <FieldRow>
        <DateField
          name="startDate"
          label={t('common.startDate')}
          dateStyle="dayMonthYear"
          placeholder={t('event.choose')}
          onPick={handleStartPick}
        />
        <DateField
          name="endDate"
          label={t('common.endDate')}
          dateStyle="dayMonthYear"
          placeholder={t('event.choose')}
          pickerDefault={startDate}
        />
      </FieldRow>
    </>
  );
}
