import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { spacing } from '../theme';

// Leaves the focused field's label and the end of the previous field in view.
const FOCUSED_INPUT_OFFSET = 72;

/** The padded, evenly spaced content of a screen or sheet. It keeps the focused input in view. */
export function ContentScrollView({ isFullHeight, bottomInset = 0, children, ...scrollProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    // The view shrinks when the keyboard opens, and iOS does not scroll it by itself.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (x, y) =>
        scrollRef.current?.scrollTo({ y: y - FOCUSED_INPUT_OFFSET }),
      ),
    );
    return () => subscription.remove();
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
        {children}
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
