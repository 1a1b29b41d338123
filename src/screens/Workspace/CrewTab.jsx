import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MemberList } from '../../components/team/MemberList';

export function CrewTab({ teamDetail, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const footer = teamDetail.memberships.length === 1 && (
    <EmptyState
      icon={UserPlus}
      title={t('workspace.crew.emptyTitle')}
      message={t('workspace.crew.emptyMessage')}
    >
      <Button label={t('workspace.crew.emptyAction')} onPress={onAdd} />
    </EmptyState>
  );

  return (
    <MemberList
      teamDetail={teamDetail}
      footer={footer || null}
      onSelectMember={({ id, teamId }) =>
        navigation.navigate('MemberEditor', { teamId, membershipId: id })
      }
    />
  );
}
