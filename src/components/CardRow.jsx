import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { BadgeRow } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A list entry that is a card of its own, after a `leading` avatar or tile. `badges` are keyed
 * `Badge` elements under the text; falsy ones are skipped.
 */
export function CardRow({ leading, title, subtitle, badges = [], onPress, style }) {
  const lineLimit = useIsLargeText() ? undefined : 2;
  const shownBadges = badges.filter(Boolean);
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={lineLimit}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" numberOfLines={lineLimit}>
            {subtitle}
          </Text>
        )}
        {shownBadges.length > 0 && <BadgeRow style={styles.badges}>{shownBadges}</BadgeRow>}
      </View>
      {onPress && <Icon source={ChevronRight} color="textMuted" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badges: { marginTop: spacing.xs },
});
