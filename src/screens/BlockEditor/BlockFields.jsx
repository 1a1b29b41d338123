import Lock from 'lucide-react-native/icons/lock';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ICON_BY_BLOCK_TYPE } from '../../components/entityIcons';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField, TimeField } from '../../components/form/DateTimeFields';
import { FieldRow } from '../../components/form/FieldFrame';
import { setFormValues } from '../../components/form/setFormValues';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { countDays } from '../../domain/calendarDate.js';
import {
  BLOCK_TYPES,
  getAdjustedEndDate,
  MAX_REASON_LENGTH,
} from '../../domain/forms/blockForm.js';
import { ConflictNotice } from './ConflictNotice';

export function BlockFields() {
  const { t } = useTranslation();
  const form = useFormContext();
  const [startDate, endDate, allDay] = useWatch({ name: ['startDate', 'endDate', 'allDay'] });
  const dayCount = countDays({ startDate, endDate });
  const typeOptions = BLOCK_TYPES.map(type => ({
    value: type,
    label: t(`common.blockType.${type}`),
    icon: ICON_BY_BLOCK_TYPE[type],
  }));

  const adjustEndDate = (pickedDate, previousDate) =>
    setFormValues(form, { endDate: getAdjustedEndDate(form.getValues(), previousDate) });

  return (
    <>
      <ChoiceField name="type" label={t('block.type')} options={typeOptions} />
      <DateField name="startDate" label={t('common.startDate')} onPick={adjustEndDate} />
      <DateField
        name="endDate"
        label={t('common.endDate')}
        detail={
          dayCount > 1 && (
            <Text variant="label" color="textMuted">
              {t('common.dayCount', { count: dayCount })}
            </Text>
          )
        }
      />
      <ConflictNotice dateRange={{ startDate, endDate }} />
      <SwitchField name="allDay" label={t('block.allDay')} hint={!allDay && t('block.timesHint')} />
      {!allDay && (
        <FieldRow>
          <TimeField name="startTime" label={t('block.startTime')} />
          <TimeField name="endTime" label={t('block.endTime')} />
        </FieldRow>
      )}
      <TextField
        isOptional
        name="reason"
        label={t('block.reason')}
        characterLimit={MAX_REASON_LENGTH}
        returnKeyType="done"
      />
      <Notice icon={Lock} message={t('block.privacy')} />
    </>
  );
}
