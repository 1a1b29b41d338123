import MailCheck from 'lucide-react-native/icons/mail-check';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EditorSheet } from '../components/form/EditorSheet';
import { SwitchField } from '../components/form/SwitchField';
import { TextField } from '../components/form/TextField';
import { useEditorForm } from '../components/form/useEditorForm';
import { Notice } from '../components/Notice';
import { JobTitleField } from '../components/team/JobTitleField';
import { ManagedTeamSheet } from '../components/team/ManagedTeamSheet';
import { showToast } from '../components/Toast';
import {
  classifyEmailList,
  createInviteFormSchema,
  getMembershipFields,
} from '../domain/forms/teamForms.js';
import { createInviteChanges } from '../domain/inviteChanges.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { useSyncStatus } from '../hooks/useSyncStatus';

const MAX_LISTED_EMAIL_COUNT = 3;

/** Invites one address or a pasted list. Params: `teamId`. */
export function InviteEditorScreen({ route }) {
  return (
    <ManagedTeamSheet teamId={route.params.teamId}>
      {teamDetail => <InviteForm teamDetail={teamDetail} />}
    </ManagedTeamSheet>
  );
}

function InviteForm({ teamDetail }) {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const isOffline = useSyncStatus(status => status.isOffline);
  const { team, memberships } = teamDetail;
  const form = useEditorForm({
    schema: createInviteFormSchema(memberships),
    defaultValues: { emailList: '', jobTitle: '', isManager: false },
    // An address is invalid for as long as it is half typed.
    delayError: 1200,
  });
  const emailList = useWatch({ control: form.control, name: 'emailList' });
  const { newEmails, existingEmails } = classifyEmailList(emailList, memberships);

  const formatEmails = emails => {
    const listedEmails = emails.slice(0, MAX_LISTED_EMAIL_COUNT).join(', ');
    const count = emails.length - MAX_LISTED_EMAIL_COUNT;
    return count > 0 ? t('workspace.invite.andMore', { listedEmails, count }) : listedEmails;
  };

  const handleSave = async values => {
    await saveChanges(createInviteChanges(teamDetail, newEmails, getMembershipFields(values)));
    const messageKey = isOffline ? 'workspace.invite.queued' : 'workspace.invite.sending';
    showToast({ message: t(messageKey, { count: newEmails.length }) });
  };

  const summaryLines = [
    formatEmails(newEmails),
    existingEmails.length > 0 &&
      t('workspace.invite.skipped', { emails: formatEmails(existingEmails) }),
  ];

  return (
    <EditorSheet
      form={form}
      eyebrow={team.name}
      title={t('workspace.crew.add')}
      saveLabel={t('workspace.invite.send', { count: Math.max(newEmails.length, 1) })}
      onSave={handleSave}
    >
      <TextField
        multiline
        autoFocus
        name="emailList"
        label={t('workspace.invite.emails')}
        hint={t('workspace.invite.emailsHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.emailList}
      />
      {newEmails.length > 0 && newEmails.length + existingEmails.length > 1 && (
        <Notice
          icon={MailCheck}
          title={t('workspace.invite.newCount', { count: newEmails.length })}
          message={summaryLines.filter(Boolean).join('\n')}
        />
      )}
      <JobTitleField memberships={memberships} />
      <SwitchField
        name="isManager"
        label={t('teams.role.manager')}
        hint={t('workspace.member.managerHint')}
      />
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  // A long pasted list scrolls inside the field, so that the error under it stays in view.
  emailList: { maxHeight: 160 },
});
