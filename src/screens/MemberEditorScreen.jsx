import MailX from 'lucide-react-native/icons/mail-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/Confirmation';
import { EditorSheet } from '../components/form/EditorSheet';
import { SwitchField } from '../components/form/SwitchField';
import { useEditorForm } from '../components/form/useEditorForm';
import { MissingSheet } from '../components/MissingContent';
import { Notice } from '../components/Notice';
import { JobTitleField } from '../components/team/JobTitleField';
import { ManagedTeamSheet } from '../components/team/ManagedTeamSheet';
import { Text } from '../components/Text';
import { memberFormSchema, getMembershipFields } from '../domain/forms/teamForms.js';
import { createInviteChanges, createRemovalChange } from '../domain/inviteChanges.js';
import { getMemberName, isLastManager } from '../domain/members.js';
import { pickChangedFields } from '../domain/rowChanges.js';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { InviteStatus } from './MemberEditor/InviteStatus';

/** A member's job title and role, and their invite or removal. Params: `teamId`, `membershipId`. */
export function MemberEditorScreen({ route }) {
  const { teamId, membershipId } = route.params;
  return (
    <ManagedTeamSheet teamId={teamId}>
      {teamDetail => {
        const member = teamDetail.memberships.find(({ id }) => id === membershipId);
        return member ? <MemberForm teamDetail={teamDetail} member={member} /> : <MissingSheet />;
      }}
    </ManagedTeamSheet>
  );
}

function MemberForm({ teamDetail, member }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const [initialMember] = useState(member);
  const form = useEditorForm({
    schema: memberFormSchema,
    defaultValues: { jobTitle: member.jobTitle, isManager: member.role === 'manager' },
  });
  const { team, membership, memberships } = teamDetail;
  const name = getMemberName(member);
  const isOwn = member.id === membership.id;
  const isDeclined = member.status === 'declined';
  const isRoleFixed = isLastManager(member, memberships);

  const confirmOwnDemotion = () =>
    confirm({
      title: t('workspace.member.stepDownTitle'),
      message: t('workspace.member.stepDownMessage'),
      confirmLabel: t('workspace.member.stepDownConfirm'),
      isDestructive: true,
    });

  const handleUpdate = async ({ jobTitle, isManager }) => {
    const newFields = getMembershipFields({ jobTitle, isManager: isManager || isRoleFixed });
    const fields = pickChangedFields(newFields, initialMember);
    if (isOwn && fields.role === 'crew' && !(await confirmOwnDemotion())) {
      return false;
    }
    await saveChanges([{ entity: 'membership', operation: 'update', entityId: member.id, fields }]);
    return true;
  };

  const handleInviteAgain = async values => {
    const fields = getMembershipFields(values);
    await saveChanges(createInviteChanges(teamDetail, [member.inviteEmail], fields));
  };

  const deletion = {
    label: t(`workspace.member.removal.${member.status}.action`),
    title: t(`workspace.member.removal.${member.status}.title`, { name }),
    message: t(`workspace.member.removal.${member.status}.message`),
    confirmLabel: t(`workspace.member.removal.${member.status}.confirm`),
    onDelete: () => saveChanges([createRemovalChange(member)]),
  };

  return (
    <EditorSheet
      form={form}
      eyebrow={member.status === 'active' ? team.name : t(`teams.members.${member.status}`)}
      title={name}
      saveLabel={isDeclined ? t('workspace.member.inviteAgain') : undefined}
      onSave={isDeclined ? handleInviteAgain : handleUpdate}
      deletion={isOwn ? undefined : deletion}
    >
      {member.status === 'active' && (
        <Text selectable color="textMuted">
          {member.inviteEmail}
        </Text>
      )}
      {member.status === 'invited' && <InviteStatus member={member} />}
      {isDeclined && (
        <Notice tone="warning" icon={MailX} message={t('workspace.member.declined')} />
      )}
      <JobTitleField memberships={memberships} />
      {isRoleFixed ? (
        <Notice icon={ShieldCheck} message={t('workspace.member.lastManager')} />
      ) : (
        <SwitchField
          name="isManager"
          label={t('teams.role.manager')}
          hint={t('workspace.member.managerHint')}
        />
      )}
    </EditorSheet>
  );
}
