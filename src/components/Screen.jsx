import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../theme';
import { ActionFooter } from './ActionFooter';
import { ContentScrollView } from './ContentScrollView';
import { useBottomInset } from './useBottomInset';

/**
 * The frame of a screen: a fixed `header` under the status bar, padded content that scrolls, and a
 * fixed `footer` above the keyboard. Pass `isScrollable={false}` when `children` bring their own
 * list, and pad it with `useListContentStyle`.
 */
export function Screen({ header, footer, isScrollable = true, children, ...scrollProps }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top + spacing.xs }]}>{header}</View>
      {isScrollable ? (
        <ContentScrollView isFullHeight bottomInset={footer ? 0 : bottomInset} {...scrollProps}>
          {children}
        </ContentScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <ActionFooter>{footer}</ActionFooter>}
    </KeyboardAvoidingView>
  );
}

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export function useListContentStyle() {
  return { paddingHorizontal: spacing.edge, paddingBottom: useBottomInset() + spacing.edge };
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.edge, paddingBottom: spacing.sm },
  body: { flex: 1 },
}));
