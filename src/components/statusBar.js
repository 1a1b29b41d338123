import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useScheme } from '../theme';

// The status bar follows the native stack's `statusBarStyle` option. React Native's StatusBar
// component calls a UIKit API that has no effect from iOS 27.

/** The `statusBarStyle` for the theme's background. */
export function useThemeStatusBarStyle() {
  return useScheme() === 'dark' ? 'light' : 'dark';
}

/** For a screen of the root stack whose dark hero runs under the status bar. */
export function useLightStatusBar() {
  const navigation = useNavigation();
  const themeStyle = useThemeStatusBarStyle();

  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle: 'light' });
    return () => navigation.setOptions({ statusBarStyle: themeStyle });
  }, [navigation, themeStyle]);
}
