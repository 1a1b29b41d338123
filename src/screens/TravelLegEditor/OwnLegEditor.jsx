import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditorForm } from '../../components/form/useEditorForm';
import { MissingSheet } from '../../components/MissingContent';
import { createId } from '../../domain/createId.js';
import {
  getLegFields,
  getLegValues,
  getNewLegValues,
  ownLegFormSchema,
} from '../../domain/forms/travelLegForm.js';
import { pickChangedFields } from '../../domain/rowChanges.js';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { getLegTitle } from '../../i18n/rowTitles';
import { LegFields } from './LegFields';
import { LegSheet } from './LegSheet';
import { ParentField } from './ParentField';

/** Edits a leg that the user enters for themselves. Nobody else sees it. */
export function OwnLegEditor({ legId, legs, events, blocks, date, ...defaults }) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const [leg] = useState(() => legs.find(({ id, teamId }) => id === legId && !teamId));
  const [entityId] = useState(() => legId ?? createId());
  const parents = useMemo(() => [...events, ...blocks], [events, blocks]);
  const [defaultValues] = useState(() => getInitialValues({ leg, parents, ...defaults }));
  const form = useEditorForm({ schema: ownLegFormSchema, defaultValues });
  const parentId = useWatch({ control: form.control, name: 'parentId' });
  const parent = parents.find(({ id }) => id === parentId);

  const saveChange = change => saveChanges([{ entity: 'travelLeg', entityId, ...change }]);

  const saveLeg = async values => {
    // An event that is hidden for now keeps its legs, unless the user attaches one elsewhere.
    const parentFields = (!leg || values.parentId !== defaultValues.parentId) && {
      eventId: events.includes(parent) ? parent.id : null,
      blockId: blocks.includes(parent) ? parent.id : null,
    };
    const fields = { ...getLegFields(values), ...parentFields };
    await saveChange(
      leg
        ? { operation: 'update', fields: pickChangedFields(fields, leg) }
        : { operation: 'create', fields },
    );
  };

  if (legId && !leg) {
    return <MissingSheet />;
  }
  return (
    <LegSheet
      form={form}
      leg={leg}
      parent={parent}
      eyebrow={t('travel.private')}
      newTitle={t('travel.newTitle')}
      onSave={saveLeg}
      deletion={
        leg && {
          label: t('travel.delete', { count: 1 }),
          title: t('travel.deleteTitle', { route: getLegTitle(leg) }),
          message: t('travel.deleteMessage'),
          onDelete: () => saveChange({ operation: 'delete' }),
        }
      }
    >
      <LegFields knownLegs={legs} parent={parent} date={date}>
        <ParentField parents={parents} date={date} homeTimeZone={defaults.homeTimeZone} />
      </LegFields>
    </LegSheet>
  );
}

function getInitialValues({ leg, parents, eventId, blockId, returnValues, homeTimeZone }) {
  if (returnValues) {
    return returnValues;
  }
  const parentId = leg ? (leg.eventId ?? leg.blockId) : (eventId ?? blockId);
  const parent = parents.find(({ id }) => id === parentId);
  const values = leg ? getLegValues(leg) : getNewLegValues({ parent, homeTimeZone });
  return { ...values, parentId: parent?.id ?? null };
}
