import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { CrewField } from '../../components/crew/CrewField';
import { setFormValues } from '../../components/form/setFormValues';
import { useEditorForm } from '../../components/form/useEditorForm';
import { MissingSheet } from '../../components/MissingContent';
import { Notice } from '../../components/Notice';
import { createNewcomerAssignments } from '../../domain/crewAssignments.js';
import {
  getLegFields,
  getLegValues,
  getNewLegValues,
  teamBookingFormSchema,
} from '../../domain/forms/travelLegForm.js';
import { createBookingChanges, listJourneyLegs } from '../../domain/teamBookings.js';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { formatMemberNames } from '../../i18n/memberNames';
import { getLegTitle } from '../../i18n/rowTitles';
import { LegFields } from './LegFields';
import { LegSheet } from './LegSheet';

/** Lets a manager book or edit one journey for several members, who get a leg each. */
export function TeamBookingEditor({ eventDetail, legId, returnValues, homeTimeZone }) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const { event, memberships } = eventDetail;
  const teamLegs = eventDetail.travelLegs.filter(({ teamId }) => teamId);
  const [leg] = useState(() => teamLegs.find(({ id }) => id === legId));
  const form = useEditorForm({
    schema: teamBookingFormSchema,
    defaultValues: returnValues ?? getInitialValues({ leg, event, homeTimeZone }),
  });
  const membershipIds = useWatch({ control: form.control, name: 'membershipIds' });

  const journeyLegs = leg ? listJourneyLegs(leg, teamLegs) : [];
  const journeyIds = journeyLegs.map(({ membershipId }) => membershipId);
  const editedLegs = journeyLegs.filter(
    journeyLeg => journeyLeg.id === leg.id || membershipIds.includes(journeyLeg.membershipId),
  );

  const saveBooking = async values => {
    await saveChanges([
      ...createNewcomerAssignments(eventDetail, values.membershipIds, journeyIds),
      ...createBookingChanges(eventDetail, {
        leg,
        fields: getLegFields(values),
        membershipIds: values.membershipIds,
      }),
    ]);
  };

  const deleteLegs = () =>
    saveChanges(
      editedLegs.map(({ id }) => ({ entity: 'travelLeg', operation: 'delete', entityId: id })),
    );

  const selectJourney = () =>
    setFormValues(form, { membershipIds: [...new Set([...membershipIds, ...journeyIds])] });

  const getRemark = membership => {
    const count = teamLegs.filter(({ membershipId }) => membershipId === membership.id).length;
    return count > 0 ? t('travel.bookedLegs', { count }) : undefined;
  };

  if (legId && !leg) {
    return <MissingSheet />;
  }
  return (
    <LegSheet
      form={form}
      leg={leg}
      parent={event}
      eyebrow={event.name}
      newTitle={t('travel.newTeamTitle')}
      saveLabel={
        membershipIds.length > 1 ? t('travel.saveFor', { count: membershipIds.length }) : undefined
      }
      onSave={saveBooking}
      deletion={
        leg && {
          label: t('travel.delete', { count: editedLegs.length }),
          title: t('travel.deleteTitle', { route: getLegTitle(leg) }),
          message: t('travel.deleteTeamMessage', {
            names: formatMemberNames(
              memberships,
              editedLegs.map(({ membershipId }) => membershipId),
            ),
          }),
          onDelete: deleteLegs,
        }
      }
    >
      <LegFields knownLegs={teamLegs} parent={event}>
        <View>
          <CrewField
            name="membershipIds"
            label={t('travel.travellers')}
            placeholder={t('travel.chooseTravellers')}
            eventDetail={eventDetail}
            getRemark={getRemark}
          />
          {editedLegs.length < journeyLegs.length && (
            <ChipRow>
              <Chip
                icon={Users}
                label={t('travel.selectJourney', { count: journeyLegs.length })}
                onPress={selectJourney}
              />
            </ChipRow>
          )}
        </View>
      </LegFields>
      <Notice icon={Lock} message={t('travel.teamPrivacy')} />
    </LegSheet>
  );
}

function getInitialValues({ leg, event, homeTimeZone }) {
  return leg
    ? { ...getLegValues(leg), membershipIds: [leg.membershipId] }
    : { ...getNewLegValues({ parent: event, homeTimeZone }), membershipIds: [] };
}
