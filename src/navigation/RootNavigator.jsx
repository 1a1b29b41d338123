import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useThemeStatusBarStyle } from '../components/statusBar';
import { useAuthState } from '../hooks/useAuthState';
import { useServices } from '../hooks/useServices';
import { useColors, useScheme } from '../theme';
import { RejectionToasts } from './RejectionToasts';
import { SCREEN_ROUTES, SHEET_ROUTES, SIGNED_OUT_ROUTES } from './routes';
import { renderScreenLayout, SCREEN_OPTIONS, SHEET_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function renderRoutes(routes) {
  return Object.entries(routes).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

function useNavigationTheme() {
  const scheme = useScheme();
  const colors = useColors();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

export function RootNavigator() {
  const { launchScreen } = useServices();
  const { status, user } = useAuthState();
  const theme = useNavigationTheme();
  const statusBarStyle = useThemeStatusBarStyle();

  if (status === 'loading') {
    return null;
  }

  // The key drops every open screen, and any unsaved input on it, when the account changes.
  return (
    <NavigationContainer key={user?.id} theme={theme} onReady={launchScreen.hide}>
      <Stack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, statusBarStyle }}
        screenLayout={renderScreenLayout}
      >
        {status === 'signedIn' ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {renderRoutes(SCREEN_ROUTES)}
            <Stack.Group screenOptions={SHEET_OPTIONS}>{renderRoutes(SHEET_ROUTES)}</Stack.Group>
          </>
        ) : (
          renderRoutes(SIGNED_OUT_ROUTES)
        )}
      </Stack.Navigator>
      <RejectionToasts />
    </NavigationContainer>
  );
}
