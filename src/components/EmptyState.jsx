import { View } from 'react-native';
import Svg from 'react-native-svg';
import { createStyleHook, radii, spacing, useColors } from '../theme';
import { GridBox } from './GridBox';
import { Icon } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 188;

/**
 * Says why there is nothing to show; `children` are the buttons that lead on. It draws the grid
 * motif, or with an `icon` takes a compact form that fits under a header or in a sheet.
 */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.circle, icon && styles.compactCircle]}>
        {icon ? <Icon source={icon} color="textMuted" size={28} /> : <GridIllustration />}
      </View>
      <Text role="heading" variant={icon ? 'subheading' : 'heading'} style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

function GridIllustration() {
  const colors = useColors();
  return (
    <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE}>
      <GridBox x={46} y={46} width={42} stroke={colors.accent} />
      <GridBox x={100} y={80} width={42} stroke={colors.busy} />
      <GridBox x={46} y={114} width={42} stroke={colors.busy} />
    </Svg>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  compactCircle: { width: 72, height: 72, marginBottom: spacing.sm },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: spacing.edge },
}));
