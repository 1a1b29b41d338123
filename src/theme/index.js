export { TEAM_COLOR_OPTIONS } from './colors.js';
export { getReadableTextColor } from './teamColors.js';
export {
  createStyleHook,
  ThemeProvider,
  useColors,
  useIsLargeText,
  useScheme,
  useTeamColors,
} from './ThemeProvider.jsx';
export {
  MAX_FONT_SCALE,
  MAX_FONT_SCALE_BY_VARIANT,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from './tokens.js';
