import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeRow, QueuedBadge } from '../../components/Badge';
import { HeroPanel } from '../../components/HeroPanel';
import { TeamLabel } from '../../components/TeamDot';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

export function TeamHero({ teamDetail: { team, membership }, summary }) {
  const { t } = useTranslation();
  return (
    <HeroPanel teamColour={team.colour} style={styles.panel}>
      <TeamLabel
        colour={team.colour}
        label={membership.jobTitle || t(`teams.role.${membership.role}`)}
      />
      <Text role="heading" variant="heading" style={styles.name}>
        {team.name}
      </Text>
      <Text color="textMuted">{summary}</Text>
      {team.isQueued && (
        <BadgeRow>
          <QueuedBadge />
        </BadgeRow>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  name: { marginTop: spacing.sm },
});
