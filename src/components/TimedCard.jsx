import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { Badge, BadgeRow, QueuedBadge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A row to edit: its start and end times, a `title`, and a line for each non-empty `details` entry. */
export function TimedCard({
  startText,
  endText,
  icon,
  title,
  details,
  warning,
  isQueued,
  onPress,
}) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress} style={[styles.card, isLargeText && styles.stackedCard]}>
      <View style={isLargeText ? styles.timeLine : styles.timeColumn}>
        <Text variant="time">{startText}</Text>
        {Boolean(endText) && (
          <Text variant="caption" color="textMuted">
            {endText}
          </Text>
        )}
      </View>
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        <Text variant="rowTitle">{title}</Text>
        {details.filter(Boolean).map((line, lineIndex) => (
          <Text key={lineIndex} variant="caption" color="textMuted" numberOfLines={2}>
            {line}
          </Text>
        ))}
        {Boolean(warning || isQueued) && (
          <BadgeRow style={styles.badges}>
            {Boolean(warning) && <Badge tone="warning" label={warning} />}
            {isQueued && <QueuedBadge />}
          </BadgeRow>
        )}
      </View>
      {icon && !isLargeText && <Icon source={icon} color="textMuted" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  stackedCard: { flexDirection: 'column', gap: spacing.xs },
  timeColumn: { minWidth: 56, gap: spacing.xxs },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.sm },
  texts: { gap: spacing.xxs },
  fill: { flex: 1 },
  badges: { marginTop: spacing.xs },
});
