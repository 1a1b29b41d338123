import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, BadgeRow, QueuedBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenMap } from '../../components/useOpenMap';
import { createStyleHook, radii, spacing } from '../../theme';
import { getChangeMark } from './describeChange';

/** A header card. Its upper part opens the details, and its `address` the map app. */
export function LogisticsCard({
  icon,
  label,
  title,
  lines,
  address,
  change,
  isQueued,
  width,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openMap = useOpenMap();
  const Summary = onPress ? Touchable : View;

  return (
    <View style={[styles.card, { width }]}>
      <Summary onPress={onPress} style={[styles.summary, !address && styles.fullSummary]}>
        <View style={styles.labelRow}>
          <Icon source={icon} color="textMuted" size={14} />
          <Text variant="label" color="textMuted" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </View>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        {lines.filter(Boolean).map(line => (
          <Text key={line} variant="caption" color="textMuted" numberOfLines={2}>
            {line}
          </Text>
        ))}
        {(change || isQueued) && (
          <BadgeRow>
            {change && <Badge tone="warning" label={getChangeMark(change)} />}
            {isQueued && <QueuedBadge />}
          </BadgeRow>
        )}
      </Summary>
      {Boolean(address) && (
        <Touchable
          role="link"
          accessibilityHint={t('weekend.venue.openMap')}
          hitSlop={{ top: spacing.md }}
          onPress={() => openMap({ address })}
          style={styles.address}
        >
          <Text variant="captionStrong" color="accent" numberOfLines={1}>
            {address}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  summary: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  fullSummary: { flexGrow: 1, paddingBottom: spacing.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  address: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
  },
}));
