import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { setFormValues } from '../../components/form/setFormValues';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getParentDefaults } from '../../domain/forms/travelLegForm.js';
import { listParentCandidates } from '../../domain/travelSuggestions.js';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n/i18n';
import { getVenueAndDates } from '../../i18n/rowTitles';

function createOption(parent) {
  if (parent.name) {
    return { value: parent.id, label: parent.name, detail: getVenueAndDates(parent) };
  }
  const label = `${i18n.t(`common.blockType.${parent.type}`)}, ${formatDateRange(parent)}`;
  return { value: parent.id, label, detail: parent.reason };
}

/** Attaches the leg to one of `parents`, the user's events and blocks. */
export function ParentField({ parents, date, homeTimeZone }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const today = useToday();
  const [parentId, departDate] = useWatch({ name: ['parentId', 'departDate'] });
  const referenceDate = departDate || date || today;
  const options = useMemo(
    () => listParentCandidates(parents, { date: referenceDate, parentId }).map(createOption),
    [parents, referenceDate, parentId],
  );

  const applyParentDefaults = pickedId => {
    const values = form.getValues();
    const previousParent = parents.find(({ id }) => id === parentId);
    const parent = parents.find(({ id }) => id === pickedId);
    setFormValues(form, getParentDefaults(values, { previousParent, parent, homeTimeZone }));
  };

  return (
    <SelectField
      name="parentId"
      label={t('travel.parent')}
      placeholder={t('travel.noParent')}
      options={[{ value: null, label: t('travel.noParent') }, ...options]}
      onPick={applyParentDefaults}
    />
  );
}
