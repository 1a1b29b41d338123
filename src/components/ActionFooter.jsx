import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createStyleHook, spacing } from '../theme';
import { useBottomBarLayout } from './toastClearance';
import { useBottomInset } from './useBottomInset';

/** Holds the main buttons of a screen or sheet, clear of the home bar and the keyboard. */
export function ActionFooter({ children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const handleLayout = useBottomBarLayout();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : bottomInset, spacing.md);
  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
