import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, spacing } from '../theme';
import { ActionFooter } from './ActionFooter';
import { ContentScrollView, ScrollToInputContext } from './ContentScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DISTANCE = 64;
const SLIDE_DURATION_MS = 180;

/**
 * A bottom sheet over a scrim, as the root of a sheet route. It is as tall as its content, which
 * scrolls between the title and the `footer`. With `isScrollable={false}` it takes the full height
 * and `children` bring their own list. A new `contentKey` mounts the content afresh, from the top.
 */
export function Sheet({
  eyebrow,
  title,
  footer,
  isScrollable = true,
  contentKey,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    // `withTiming` jumps to the end when the system asks for reduced motion.
    translateY.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [translateY]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          !isScrollable && styles.fullHeight,
          { marginTop: insets.top + spacing.xs },
          slideStyle,
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            {Boolean(eyebrow) && (
              <Text variant="label" color="textMuted" numberOfLines={1}>
                {eyebrow}
              </Text>
            )}
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
          </View>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ContentScrollView key={contentKey} bottomInset={footer ? 0 : insets.bottom}>
            {children}
          </ContentScrollView>
        ) : (
          <View style={styles.fullHeight}>{children}</View>
        )}
        {footer && <ActionFooter>{footer}</ActionFooter>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A `Sheet` that a screen or another sheet mounts while it is open, such as a picker. `isVisible`
 * and `onDismiss` come from `useModalDismissal`.
 */
export function ModalSheet({ isVisible = true, onDismiss, ...sheetProps }) {
  return (
    <Modal
      transparent
      visible={isVisible}
      onDismiss={onDismiss}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={sheetProps.title}
      onRequestClose={sheetProps.onClose}
    >
      {/* The modal covers the tab bar, so its content has to clear the home bar itself. */}
      <BottomTabBarHeightContext value={undefined}>
        {/* An input in the modal must not scroll the form behind it. */}
        <ScrollToInputContext value={null}>
          <Sheet {...sheetProps} />
        </ScrollToInputContext>
      </BottomTabBarHeightContext>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.edge,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, gap: spacing.xs },
}));
