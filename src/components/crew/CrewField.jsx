import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listEventCrew } from '../../domain/eventCrew.js';
import { listCurrentMembers } from '../../domain/members.js';
import { formatMemberNames } from '../../i18n/memberNames';
import { Button } from '../Button';
import { PickerField } from '../form/PickerField';
import { ModalSheet } from '../Sheet';
import { CrewChecklist } from './CrewChecklist';

/**
 * Binds the form value `name`, an array of membership ids. The event's crew are listed first. The
 * rest of the team can be picked too, so the editor must also assign them to the event.
 * Busy marks cover `dateRange`, or else the event's dates.
 */
export function CrewField({ name, eventDetail, dateRange, getRemark, ...pickerProps }) {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ name });
  const [isPicking, setIsPicking] = useState(false);
  const crew = listEventCrew(eventDetail);
  const crewIds = new Set(crew.map(({ id }) => id));
  const others = listCurrentMembers(eventDetail.memberships).filter(({ id }) => !crewIds.has(id));
  const storedIds = formState.defaultValues[name];
  const newIds = field.value.filter(id => !storedIds.includes(id));
  const addedNames = formatMemberNames(others, newIds);
  const closePicker = () => setIsPicking(false);

  return (
    <>
      <PickerField
        icon={Users}
        valueText={formatMemberNames(eventDetail.memberships, field.value)}
        errorMessage={fieldState.error?.message}
        hint={addedNames && t('event.crew.addedOnSave', { names: addedNames })}
        onPress={() => setIsPicking(true)}
        {...pickerProps}
      />
      {isPicking && (
        <ModalSheet
          eyebrow={t('event.crew.selectedCount', { count: field.value.length })}
          title={pickerProps.label}
          isScrollable={false}
          footer={<Button label={t('common.done')} onPress={closePicker} />}
          onClose={closePicker}
        >
          <CrewChecklist
            teamId={eventDetail.event.teamId}
            dateRange={dateRange ?? eventDetail.event}
            memberships={[...crew, ...others]}
            shortcutMembers={crew.length > 0 ? crew : others}
            getRemark={membership =>
              crewIds.has(membership.id) ? getRemark?.(membership) : t('event.crew.notOnEvent')
            }
            selectedIds={field.value}
            onChange={field.onChange}
          />
        </ModalSheet>
      )}
    </>
  );
}
