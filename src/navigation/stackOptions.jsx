import { ConfirmationProvider } from '../components/Confirmation';

export const SCREEN_OPTIONS = { headerShown: false };

// A contained modal stays inside the root view on iOS, so toasts are drawn above it.
export const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  statusBarStyle: 'light',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: 'transparent' },
};

export function renderScreenLayout({ children }) {
  return <ConfirmationProvider>{children}</ConfirmationProvider>;
}
