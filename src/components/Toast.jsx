import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyleHook, radii, spacing, ThemeProvider } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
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

/** Draws the toasts. Mounted once, after the navigator. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <ThemeProvider scheme="dark">
      <Toast type="message" config={TOAST_CONFIG} topOffset={top + spacing.xs} />
    </ThemeProvider>
  );
}

function ToastCard({ message, isError, action }) {
  const styles = useStyles();
  useAnnouncement(message);

  const handleAction = () => {
    Toast.hide();
    action.onPress();
  };

  return (
    <View role="alert" style={styles.card}>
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
