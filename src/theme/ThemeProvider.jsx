import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes } from './colors.js';
import { getTeamColors } from './teamColors.js';

const LARGE_TEXT_FONT_SCALE = 1.35;

const SchemeContext = createContext('light');

/** Follows the system's colour scheme, unless `scheme` fixes one for its children. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme ?? systemScheme}>{children}</SchemeContext>;
}

/** @returns {'light' | 'dark' | 'hero'} */
export function useScheme() {
  return useContext(SchemeContext);
}

export function useColors() {
  return palettes[useScheme()];
}

// Every row of a team asks for the same shades, and finding them takes a contrast search.
const teamColorsByKey = {};

export function useTeamColors(teamColour) {
  const scheme = useScheme();
  return (teamColorsByKey[`${scheme} ${teamColour}`] ??= getTeamColors(teamColour, scheme));
}

/** True when the system's text size is large enough that rows should stack vertically. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}

/** Returns a hook that gives `buildStyles(colors)` for the current scheme, built once a scheme. */
export function createStyleHook(buildStyles) {
  const stylesByScheme = {};
  return function useStyles() {
    const scheme = useScheme();
    stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(palettes[scheme]));
    return stylesByScheme[scheme];
  };
}
