import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { useBottomInset } from './useBottomInset';

/** Holds the main buttons of a screen or sheet, clear of the home bar and the keyboard. */
export function ActionFooter({ children }) {
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : bottomInset, spacing.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.edge, paddingTop: spacing.sm },
});
