import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMemberName } from '../../domain/members.js';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Badge, QueuedBadge } from '../Badge';
import { ListRow } from '../ListRow';

export function MemberRow({ member, isOwn, onPress }) {
  const { t } = useTranslation();
  const name = getMemberName(member);
  const roleBadge = member.role === 'manager' && (
    <Badge
      tone={member.status === 'active' ? 'accent' : 'neutral'}
      label={t('teams.role.manager')}
    />
  );

  return (
    <ListRow
      leading={<Avatar name={name} isMuted={!isOwn} />}
      title={isOwn ? t('teams.ownName', { name }) : name}
      subtitle={member.jobTitle}
      badge={member.isQueued ? <QueuedBadge /> : roleBadge}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
