import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { ClientProvider } from './hooks/ClientProvider';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './theme';

/** `services` holds everything that the app needs from the platform; see docs/architecture.md. */
export function App({ services }) {
  const handleError = error => {
    services.crashReporter.recordError(error);
    services.launchScreen.hide();
  };

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              {/* The inner boundary leaves the client mounted, so queued changes are still sent. */}
              <ErrorBoundary onError={handleError}>
                <ClientProvider services={services}>
                  <ErrorBoundary onError={handleError}>
                    <RootNavigator />
                  </ErrorBoundary>
                </ClientProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
