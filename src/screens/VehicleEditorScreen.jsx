import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ICON_BY_VEHICLE_KIND } from '../components/entityIcons';
import { AddedNotice } from '../components/form/AddedNotice';
import { ChoiceField } from '../components/form/ChoiceField';
import { EditorSheet } from '../components/form/EditorSheet';
import { TextField } from '../components/form/TextField';
import { useEditorForm } from '../components/form/useEditorForm';
import { MissingSheet } from '../components/MissingContent';
import { ManagedTeamSheet } from '../components/team/ManagedTeamSheet';
import { vehicleFormSchema } from '../domain/forms/teamForms.js';
import { createVehicleChange, getVehicleValues } from '../domain/vehicles.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { useTeamEvents } from '../hooks/useTeamEvents';
import { DriverField } from './VehicleEditor/DriverField';
import { EventsField } from './VehicleEditor/EventsField';

/** Params: `teamId`; `vehicleId` to edit; `eventId` to start a new vehicle on that event. */
export function VehicleEditorScreen({ route }) {
  const { teamId, vehicleId, eventId } = route.params;
  const events = useTeamEvents(teamId);

  const renderForm = teamDetail => {
    const vehicle = teamDetail.vehicles.find(({ id }) => id === vehicleId);
    if (vehicleId && !vehicle) {
      return <MissingSheet />;
    }
    return <VehicleForm {...{ teamDetail, vehicle, events, eventId }} />;
  };

  return events ? <ManagedTeamSheet teamId={teamId}>{renderForm}</ManagedTeamSheet> : null;
}

function VehicleForm({ teamDetail, vehicle, events, eventId }) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const [initialValues] = useState(() => getVehicleValues(vehicle, eventId));
  const form = useEditorForm({ schema: vehicleFormSchema, defaultValues: initialValues });
  const [addedLabels, setAddedLabels] = useState([]);
  const kind = useWatch({ control: form.control, name: 'kind' });

  const handleSave = async values => {
    const context = { teamId: teamDetail.team.id, vehicle, initialValues };
    await saveChanges([createVehicleChange(values, context)]);
  };

  const handleSaveAndAdd = async values => {
    await handleSave(values);
    form.reset({ ...initialValues, kind: values.kind, eventIds: values.eventIds });
    setAddedLabels([...addedLabels, values.label]);
    return false;
  };

  const deletion = vehicle && {
    label: t('workspace.vehicle.delete'),
    title: t('workspace.vehicle.deleteTitle', { label: vehicle.label }),
    message: t('workspace.vehicle.deleteMessage'),
    onDelete: () => saveChanges([{ entity: 'vehicle', operation: 'delete', entityId: vehicle.id }]),
  };

  return (
    <EditorSheet
      form={form}
      contentKey={addedLabels.length}
      eyebrow={teamDetail.team.name}
      title={t(vehicle ? 'workspace.vehicle.editTitle' : 'workspace.vehicles.add')}
      onSave={handleSave}
      secondarySave={!vehicle && { label: t('common.saveAndAddAnother'), onSave: handleSaveAndAdd }}
      deletion={deletion}
    >
      {addedLabels.length > 0 && <AddedNotice name={addedLabels.at(-1)} />}
      <ChoiceField
        name="kind"
        label={t('workspace.vehicle.kindLabel')}
        options={Object.entries(ICON_BY_VEHICLE_KIND).map(([value, icon]) => ({
          value,
          icon,
          label: t(`common.vehicleKind.${value}`),
        }))}
      />
      <TextField
        name="label"
        label={t('workspace.vehicle.name')}
        placeholder={t(`workspace.vehicle.${kind}.namePlaceholder`)}
        autoFocus={addedLabels.length > 0}
      />
      <TextField
        isOptional
        name="plateOrNumber"
        label={t(`workspace.vehicle.${kind}.plateOrNumber`)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DriverField memberships={teamDetail.memberships} />
      <EventsField events={events} />
    </EditorSheet>
  );
}
