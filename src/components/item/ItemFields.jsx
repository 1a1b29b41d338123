import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../domain/dateFormat.js';
import { ROWS_KEY_BY_ENTITY } from '../../domain/timeline.js';
import { CrewField } from '../crew/CrewField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { ItemTimeFields } from './ItemTimeFields';
import { MealKindField, SessionKindField } from './KindFields';
import { SuggestingTextField } from './SuggestingTextField';

/** The fields of a session, schedule item or meal, the most often changed first. */
export function ItemFields({ entity, eventDetail, timeZone, isNew }) {
  const { t } = useTranslation();
  const startDate = useWatch({ name: 'startDate' });
  const { event, team, sessions, scheduleItems, meals } = eventDetail;
  const locationRows =
    entity === 'session'
      ? sessions
      : [...eventDetail[ROWS_KEY_BY_ENTITY[entity]], ...scheduleItems, ...meals];
  const isMeal = entity === 'meal';
  const canRepeat = isNew && entity !== 'session' && startDate < event.endDate;

  return (
    <>
      {isMeal ? (
        <MealKindField isNew={isNew} />
      ) : (
        <SuggestingTextField
          name="title"
          label={t('event.item.title')}
          returnKeyType="done"
          suggestions={listTitleSuggestions(entity, eventDetail, t)}
        />
      )}
      <ItemTimeFields entity={entity} event={event} timeZone={timeZone} />
      {entity === 'session' && <SessionKindField isNew={isNew} />}
      {team && entity === 'scheduleItem' && <AssigneeFields eventDetail={eventDetail} />}
      <SuggestingTextField
        isOptional
        name="location"
        label={t('event.item.location')}
        suggestions={locationRows.map(row => row.location)}
      />
      {canRepeat && (
        <SwitchField
          name="isRepeatedDaily"
          label={t('event.item.repeat', { date: formatDate(event.endDate, 'weekdayDayMonth') })}
        />
      )}
      {!isMeal && (
        <SwitchField
          isInverted
          name="isTimeConfirmed"
          label={t('event.item.unconfirmed')}
          hint={t('event.item.unconfirmedHint')}
        />
      )}
      <TextField isOptional multiline name="note" label={t('event.item.note')} />
    </>
  );
}

/** A session title is offered until it is used. A schedule item title can recur. */
function listTitleSuggestions(entity, { sessions, scheduleItems }, t) {
  const commonTitles = t(`event.${entity}.commonTitles`, { returnObjects: true });
  return entity === 'session'
    ? commonTitles.filter(title => !sessions.some(session => session.title === title))
    : [...commonTitles, ...scheduleItems.map(item => item.title)];
}

/** An item that has lost all its assignees is nobody's until the manager decides. */
function AssigneeFields({ eventDetail }) {
  const { t } = useTranslation();
  const { defaultValues } = useFormState();
  const { startDate, endDate, assigneeIds, needsAssignee } = useWatch();
  return (
    <>
      <CrewField
        name="assigneeIds"
        label={t('event.item.assignees')}
        placeholder={t(needsAssignee ? 'weekend.item.unassigned' : 'event.crew.whole')}
        eventDetail={eventDetail}
        dateRange={{ startDate, endDate: endDate > startDate ? endDate : startDate }}
      />
      {defaultValues.needsAssignee && assigneeIds.length === 0 && (
        <SwitchField isInverted name="needsAssignee" label={t('event.hotel.wholeCrew')} />
      )}
    </>
  );
}
