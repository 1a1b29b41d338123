import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useTeamRequest } from '../../components/team/useTeamRequest';
import { useOutbox } from '../../hooks/useOutbox';
import { useTeamActions } from '../../hooks/useTeamActions';

/** Where an unanswered invite stands, with the button that mails it again. */
export function InviteStatus({ member }) {
  const { t } = useTranslation();
  const { resendInvite } = useTeamActions();
  const { pendingName, completedName, errorMessage, sendRequest } = useTeamRequest();
  const isUnsent = useOutbox().data?.some(
    ({ entityId, operation }) => entityId === member.id && operation === 'create',
  );

  if (isUnsent) {
    return <Notice tone="warning" icon={CloudUpload} message={t('workspace.member.unsent')} />;
  }
  if (completedName) {
    return (
      <Notice
        role="status"
        tone="success"
        icon={MailCheck}
        message={t('workspace.member.resent')}
      />
    );
  }
  return (
    <>
      {errorMessage ? (
        <Notice role="alert" tone="warning" message={errorMessage} />
      ) : (
        <Notice icon={Mail} message={t('workspace.member.unanswered')} />
      )}
      <Button
        isCompact
        variant="secondary"
        icon={Send}
        label={t('workspace.member.resend')}
        isLoading={Boolean(pendingName)}
        onPress={() => sendRequest('resend', () => resendInvite(member.id))}
      />
    </>
  );
}
