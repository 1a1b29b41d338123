import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyleHook, radii, spacing, ThemeProvider } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useBottomBarHeight } from './toastClearance';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

const TOAST_CONFIG = {
  message: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

/** @param {{ message: string, isError?: boolean, action?: { label: string, onPress: Function } }} toast */
export function showToast(toast) {
  const visibilityTime = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'message', props: toast, visibilityTime });
}

/** Draws the toasts above the tab bar, footer and keyboard. Mounted once, after the navigator. */
export function ToastHost() {
  return (
    <ThemeProvider scheme="dark">
      <Toast
        type="message"
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
      />
    </ThemeProvider>
  );
}

// The library fixes its offset when a toast is shown, and tracks the keyboard on iOS only.
function useToastMargin() {
  const { bottom } = useSafeAreaInsets();
  const barHeight = useBottomBarHeight();
  const keyboardHeight = useKeyboardState(state => state.height);
  return keyboardHeight + Math.max(barHeight, bottom) + spacing.sm;
}

function ToastCard({ message, isError, action }) {
  const styles = useStyles();
  const marginBottom = useToastMargin();
  useAnnouncement(message);

  const handleAction = () => {
    Toast.hide();
    action.onPress();
  };

  return (
    <View role="alert" style={[styles.card, { marginBottom }]}>
      <Icon
        source={isError ? TriangleAlert : CircleCheck}
        color={isError ? 'warning' : 'success'}
      />
      <Text style={styles.message}>{message}</Text>
      {action && <Button variant="link" label={action.label} onPress={handleAction} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
}));
