import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, BadgeRow } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { CheckMark } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { formatSessionTimes, listRowBadges } from './describeRow';

/** A session that can be ticked, and with `onEdit` corrected. */
export function SessionCard({ title, subtitle, badges, isChecked, onToggle, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.toggle}>
        <CheckMark isChecked={isChecked} />
        <View style={styles.texts}>
          <Text variant="rowTitle" color={isChecked ? 'text' : 'textMuted'}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
          {badges.length > 0 && (
            <BadgeRow style={styles.badges}>
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </BadgeRow>
          )}
        </View>
      </Touchable>
      {onEdit && (
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('timetable.review.correct', { title })}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

/** `isRevision` is true when the event has sessions already, which makes "New" worth saying. */
export function ReviewRow({ row, timeZone, isRevision, onToggle, onEdit }) {
  const { t } = useTranslation();
  const { title, kind, location } = row.fields;
  const details = [
    formatSessionTimes(row.fields, timeZone),
    t(`common.sessionKind.${kind}`),
    location,
  ];
  return (
    <SessionCard
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      badges={listRowBadges(row, timeZone, isRevision)}
      isChecked={row.isTicked}
      onToggle={onToggle}
      onEdit={onEdit}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  badges: { marginTop: spacing.xs },
});
