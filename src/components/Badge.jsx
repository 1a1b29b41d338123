import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const COLORS_BY_TONE = {
  neutral: { fill: 'border', content: 'textMuted' },
  accent: { fill: 'accent', content: 'textInverse' },
  live: { fill: 'success', content: 'textInverse' },
  success: { fill: 'successSurface', content: 'success' },
  warning: { fill: 'warningSurface', content: 'warning' },
  danger: { fill: 'dangerSurface', content: 'danger' },
};

/** A small status pill. `tone` is a key of `COLORS_BY_TONE`. */
export function Badge({ label, icon, tone = 'neutral', ...textProps }) {
  const colors = useColors();
  const { fill, content } = COLORS_BY_TONE[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon source={icon} color={content} size={12} strokeWidth={2.4} />}
      <Text variant="badge" color={content} style={styles.label} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

/** Marks a row whose change the server has not accepted yet. */
export function QueuedBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon={CloudUpload} label={t('common.queued')} />;
}

/** Lays badges out from the left, wrapping onto further lines. */
export function BadgeRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
