import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { spacing } from '../theme';

// Leaves the focused field's label and the end of the previous field in view.
const FOCUSED_INPUT_OFFSET = 72;

/** A function that scrolls the nearest `ContentScrollView` to the focused input, or null. */
export const ScrollToInputContext = createContext(null);

/** The padded, evenly spaced content of a screen or sheet. It keeps the focused input in view. */
export function ContentScrollView({ isFullHeight, bottomInset = 0, children, ...scrollProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToFocusedInput = useCallback(() => {
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current?.scrollTo({ y: y - FOCUSED_INPUT_OFFSET }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isFullHeight && styles.fullHeight}
      {...scrollProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      >
        <ScrollToInputContext value={scrollToFocusedInput}>{children}</ScrollToInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.xs,
  },
});
