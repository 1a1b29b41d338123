import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TeamAvatar } from '../components/Avatar';
import { CardRow } from '../components/CardRow';
import { EditorSheet } from '../components/form/EditorSheet';
import { TextField } from '../components/form/TextField';
import { useEditorForm } from '../components/form/useEditorForm';
import { ManagedTeamSheet } from '../components/team/ManagedTeamSheet';
import { createId } from '../domain/createId.js';
import { teamFormSchema } from '../domain/forms/teamForms.js';
import { pickChangedFields } from '../domain/rowChanges.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { useTeamActions } from '../hooks/useTeamActions';
import { openWorkspace } from '../navigation/openWorkspace';
import { TEAM_COLOR_OPTIONS } from '../theme';
import { ColourField } from './TeamEditor/ColourField';

const NEW_TEAM = { name: '', colour: TEAM_COLOR_OPTIONS.orange };

/** Params: `teamId` to edit a team's name and colour; none to create a team. */
export function TeamEditorScreen({ route }) {
  const teamId = route.params?.teamId;
  return teamId ? (
    <ManagedTeamSheet teamId={teamId}>{({ team }) => <TeamForm team={team} />}</ManagedTeamSheet>
  ) : (
    <TeamForm />
  );
}

function TeamForm({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { createTeam } = useTeamActions();
  // One id for every attempt, so that saving again after a lost response creates no second team.
  const [newTeamId] = useState(createId);
  const [initialValues] = useState(team ? { name: team.name, colour: team.colour } : NEW_TEAM);
  const form = useEditorForm({ schema: teamFormSchema, defaultValues: initialValues });
  const { name, colour } = useWatch({ control: form.control });
  const previewName = name.trim() || t('teams.editor.previewName');

  const handleCreate = async values => {
    await createTeam({ ...values, id: newTeamId });
    openWorkspace(navigation, { teamId: newTeamId, tab: 'crew' });
  };

  const handleUpdate = async values => {
    const fields = pickChangedFields(values, initialValues);
    await saveChanges([{ entity: 'team', operation: 'update', entityId: team.id, fields }]);
  };

  return (
    <EditorSheet
      form={form}
      title={t(team ? 'teams.editor.title' : 'teams.editor.newTitle')}
      saveLabel={team ? undefined : t('teams.create')}
      onSave={team ? handleUpdate : handleCreate}
    >
      <TextField
        name="name"
        label={t('teams.editor.name')}
        autoFocus={!team}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ColourField name="colour" label={t('teams.editor.colour')} />
      <CardRow
        leading={<TeamAvatar team={{ name: previewName, colour }} />}
        title={previewName}
        subtitle={t('teams.editor.previewHint')}
      />
    </EditorSheet>
  );
}
