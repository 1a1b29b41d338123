import { useNavigation, useRoute } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorSheet } from '../../components/form/EditorSheet';
import { getReturnValues } from '../../domain/forms/travelLegForm.js';

/**
 * The `EditorSheet` of an own or team-booked leg, which adds the title and "Add return". `leg` is
 * absent for a new leg; `parent` is the event or block whose last day dates the return.
 */
export function LegSheet({ form, leg, parent, eyebrow, newTitle, onSave, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { eventId, isTeamBooking, returnValues } = useRoute().params ?? {};
  const { isDirty } = useFormState({ control: form.control });
  const hasUnsavedLeg = !leg || isDirty;
  const createTitle = returnValues ? t('travel.addReturn') : newTitle;

  const saveAndAddReturn = async values => {
    if (hasUnsavedLeg) {
      await onSave(values);
    }
    navigation.replace('TravelLegEditor', {
      eventId,
      isTeamBooking,
      returnValues: getReturnValues(values, parent),
    });
    return false;
  };

  return (
    <EditorSheet
      form={form}
      eyebrow={returnValues ? t('travel.outboundSaved') : eyebrow}
      title={leg ? t('travel.editTitle') : createTitle}
      onSave={onSave}
      secondarySave={
        !returnValues && {
          label: t(hasUnsavedLeg ? 'travel.saveAndAddReturn' : 'travel.addReturn'),
          onSave: saveAndAddReturn,
        }
      }
      {...sheetProps}
    />
  );
}
