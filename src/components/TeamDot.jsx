import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTeamColors } from '../theme';
import { Text } from './Text';

export function TeamDot({ colour }) {
  const { mark } = useTeamColors(colour);
  return <View style={[styles.dot, { backgroundColor: mark }]} />;
}

/** An uppercase label after the team's dot. */
export function TeamLabel({ colour, label, color = 'text' }) {
  return (
    <View style={styles.row}>
      <TeamDot colour={colour} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  label: { flexShrink: 1 },
});
