import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../components/Button';
import { CrewChecklist } from '../components/crew/CrewChecklist';
import { EditableEvent } from '../components/EditableEvent';
import { EditorSheet } from '../components/form/EditorSheet';
import { useEditorForm } from '../components/form/useEditorForm';
import { createAssignmentChanges, createUnassignmentChanges } from '../domain/crewAssignments.js';
import { findPreviousCrewedEvent, listEventCrewIds } from '../domain/eventCrew.js';
import { listCurrentMembers } from '../domain/members.js';
import { useEventDetail } from '../hooks/useEventDetail';
import { useEvents } from '../hooks/useEvents';
import { useSaveChanges } from '../hooks/useSaveChanges';

const crewFormSchema = z.object({ membershipIds: z.array(z.string()) });

/** Chooses who works an event. Params: `eventId`. */
export function EventCrewScreen({ route }) {
  return (
    <EditableEvent isSheet eventId={route.params.eventId}>
      {eventDetail => <CrewForm eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function CrewForm({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { event } = eventDetail;
  const previousEvent = findPreviousCrewedEvent(useEvents().data ?? [], event);
  const { data: previousDetail } = useEventDetail(previousEvent?.id);
  const [initialIds] = useState(() => new Set(listEventCrewIds(eventDetail)));
  const form = useEditorForm({
    schema: crewFormSchema,
    defaultValues: { membershipIds: [...initialIds] },
  });
  const { field } = useController({ name: 'membershipIds', control: form.control });
  const members = listCurrentMembers(eventDetail.memberships);
  const previousCrewShortcut = previousDetail && {
    label: t('event.crew.sameAs', { name: previousDetail.event.name }),
    membershipIds: listEventCrewIds(previousDetail),
  };

  // Only the user's own ticks are saved, so another manager's concurrent choices survive.
  const handleSave = ({ membershipIds }) => {
    const selection = new Set(membershipIds);
    const addedIds = members
      .map(({ id }) => id)
      .filter(id => selection.has(id) && !initialIds.has(id));
    const removedIds = [...initialIds].filter(id => !selection.has(id));
    return saveChanges([
      ...createUnassignmentChanges(eventDetail, removedIds),
      ...createAssignmentChanges(eventDetail, addedIds),
    ]);
  };

  return (
    <EditorSheet
      form={form}
      eyebrow={event.name}
      title={t('event.crew.title')}
      saveLabel={t('event.crew.save', { count: field.value.length })}
      isScrollable={false}
      onSave={handleSave}
    >
      <CrewChecklist
        teamId={event.teamId}
        dateRange={event}
        memberships={[
          ...members.filter(({ id }) => initialIds.has(id)),
          ...members.filter(({ id }) => !initialIds.has(id)),
        ]}
        extraShortcuts={previousCrewShortcut ? [previousCrewShortcut] : []}
        queuedIds={eventDetail.assignments
          .filter(({ isQueued }) => isQueued)
          .map(({ membershipId }) => membershipId)}
        selectedIds={field.value}
        onChange={field.onChange}
        footer={
          <Button
            variant="link"
            icon={UserPlus}
            label={t('event.crew.invite')}
            onPress={() => navigation.navigate('InviteEditor', { teamId: event.teamId })}
          />
        }
      />
    </EditorSheet>
  );
}
