import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SCROLL_MARGIN = 96;

/**
 * Pill tabs that share the width, and scroll sideways when they do not fit.
 *
 * @param {{ tabs: { value: string, label: string, accessibilityLabel?: string,
 *   hasMark?: boolean }[], value: string, onChange: (value: string) => void }} props
 */
export function SegmentedTabs({ tabs, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [leftByValue, setLeftByValue] = useState({});
  const selectedLeft = leftByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: selectedLeft - SCROLL_MARGIN, animated: false });
  }, [selectedLeft]);

  const recordLeft = (tab, { nativeEvent: { layout } }) =>
    setLeftByValue(previous => ({ ...previous, [tab.value]: layout.x }));

  return (
    <View style={styles.track}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-label={tab.accessibilityLabel}
              aria-selected={isSelected}
              onLayout={event => recordLeft(tab, event)}
              onPress={() => onChange(tab.value)}
              style={styles.touchTarget}
            >
              <View style={[styles.tab, isSelected && styles.selectedTab]}>
                <Text variant="captionStrong" color={isSelected ? 'textInverse' : 'textMuted'}>
                  {tab.label}
                </Text>
                {tab.hasMark && <View style={[styles.mark, isSelected && styles.selectedMark]} />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { borderRadius: radii.full, overflow: 'hidden', backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  selectedTab: { backgroundColor: colors.text },
  mark: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.warning },
  selectedMark: { backgroundColor: colors.textInverse },
}));
