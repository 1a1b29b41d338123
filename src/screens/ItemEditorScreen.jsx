import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditableEvent } from '../components/EditableEvent';
import { AddedNotice } from '../components/form/AddedNotice';
import { EditorSheet } from '../components/form/EditorSheet';
import { useEditorForm } from '../components/form/useEditorForm';
import { ItemFields } from '../components/item/ItemFields';
import { MissingSheet } from '../components/MissingContent';
import { createNewcomerAssignments } from '../domain/crewAssignments.js';
import { createFollowingItem, createItemOnDate } from '../domain/forms/itemDefaults.js';
import {
  createItemChanges,
  createItemFormSchema,
  getItemFields,
  getItemValues,
} from '../domain/forms/itemForm.js';
import { pickChangedFields } from '../domain/rowChanges.js';
import { getZoneCity } from '../domain/time.js';
import { ROWS_KEY_BY_ENTITY } from '../domain/timeline.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { getItemTitle } from '../i18n/rowTitles';

/**
 * Params: `eventId`, `entity` (`session`, `scheduleItem` or `meal`), and `itemId` to edit an item
 * or the venue `date` of a new one.
 */
export function ItemEditorScreen({ route }) {
  const { eventId, ...itemParams } = route.params;
  return (
    <EditableEvent isSheet eventId={eventId}>
      {eventDetail => <ItemLoader eventDetail={eventDetail} {...itemParams} />}
    </EditableEvent>
  );
}

/** Holds the item and zone as they were at opening, so a sync cannot change what the form means. */
function ItemLoader({ eventDetail, entity, itemId, date = eventDetail.event.startDate }) {
  const rows = eventDetail[ROWS_KEY_BY_ENTITY[entity]];
  const [timeZone] = useState(eventDetail.event.venueTz);
  const [item] = useState(() =>
    itemId
      ? rows.find(row => row.id === itemId)
      : createItemOnDate(entity, rows, { date, timeZone }),
  );
  if (!item) {
    return <MissingSheet />;
  }
  return <ItemForm eventDetail={eventDetail} entity={entity} item={item} timeZone={timeZone} />;
}

function ItemForm({ eventDetail, entity, item, timeZone }) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const [addedTitles, setAddedTitles] = useState([]);
  const form = useEditorForm({
    schema: createItemFormSchema(entity, timeZone),
    defaultValues: getItemValues(entity, item, timeZone),
  });
  const isNew = !item.id;
  const target = { entity, entityId: item.id };

  const saveItem = async values => {
    const fields = getItemFields(entity, values, timeZone);
    const { isRepeatedDaily } = values;
    const itemChanges = isNew
      ? createItemChanges(entity, fields, { event: eventDetail.event, isRepeatedDaily })
      : [{ ...target, operation: 'update', fields: pickChangedFields(fields, item) }];
    await saveChanges([
      ...createNewcomerAssignments(eventDetail, fields.assigneeIds, item.assigneeIds),
      ...itemChanges,
    ]);
  };

  const saveAndAddAnother = async values => {
    await saveItem(values);
    const savedItem = getItemFields(entity, values, timeZone);
    const nextItem = createFollowingItem(entity, savedItem, timeZone);
    const { isRepeatedDaily } = values;
    form.reset({
      ...getItemValues(entity, nextItem, timeZone),
      // The next meal of a daily plan is daily too, until dinner has completed the day.
      isRepeatedDaily: isRepeatedDaily && entity === 'meal' && nextItem.kind !== 'breakfast',
    });
    setAddedTitles([...addedTitles, getItemTitle(savedItem)]);
    return false;
  };

  return (
    <EditorSheet
      form={form}
      contentKey={addedTitles.length}
      eyebrow={t('event.item.eyebrow', { city: getZoneCity(timeZone) })}
      title={t(isNew ? `event.${entity}.newTitle` : `event.${entity}.editTitle`)}
      onSave={saveItem}
      secondarySave={isNew && { label: t('common.saveAndAddAnother'), onSave: saveAndAddAnother }}
      deletion={
        !isNew && {
          label: t(`event.${entity}.delete`),
          title: t('event.deleteRowTitle', { name: getItemTitle(item) }),
          message: t('event.item.deleteMessage', {
            context: eventDetail.team ? 'team' : 'personal',
          }),
          onDelete: () => saveChanges([{ ...target, operation: 'delete' }]),
        }
      }
    >
      {addedTitles.length > 0 && <AddedNotice name={addedTitles.at(-1)} />}
      <ItemFields entity={entity} eventDetail={eventDetail} timeZone={timeZone} isNew={isNew} />
    </EditorSheet>
  );
}
