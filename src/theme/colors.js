const light = {
  background: '#FFFFFF',
  surface: '#F3F4F6',
  border: '#E3E5EA',
  sheet: '#FFFFFF',
  hero: '#15171D',
  tabBar: '#111318',
  scrim: 'rgba(11, 12, 16, 0.5)',
  text: '#111318',
  textMuted: '#5F6573',
  textDisabled: '#858B98',
  /** Text on a fill of `text`, `accent`, `success` or `danger`. */
  textInverse: '#FFFFFF',
  /** Fill of busy days and private blocks. */
  busy: '#D6D9E0',
  switchThumb: '#FFFFFF',
  accent: '#2450E0',
  accentSurface: '#EAEFFE',
  success: '#087A48',
  successSurface: '#DFF6EA',
  warning: '#8F5300',
  warningSurface: '#FFF1D6',
  danger: '#C9252D',
  dangerSurface: '#FDEBEC',
};

const dark = {
  background: '#0B0C10',
  surface: '#181A21',
  border: '#292C36',
  sheet: '#101218',
  hero: '#1B1E26',
  tabBar: '#15171D',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F4F5F7',
  textMuted: '#A2A8B5',
  textDisabled: '#757B89',
  textInverse: '#111318',
  busy: '#3A3E4A',
  switchThumb: '#FFFFFF',
  accent: '#8FA9FF',
  accentSurface: '#1A2345',
  success: '#4ADE9A',
  successSurface: '#0F2C20',
  warning: '#FFC266',
  warningSurface: '#33250B',
  danger: '#FF858A',
  dangerSurface: '#391517',
};

// The hero panel is dark in both colour schemes, and its tint shows through the surfaces on it.
const hero = {
  ...dark,
  surface: 'rgba(255, 255, 255, 0.12)',
  border: 'rgba(255, 255, 255, 0.14)',
  text: '#FFFFFF',
  textMuted: '#C3C8D2',
};

export const palettes = { light, dark, hero };

export const BRAND_COLOR = '#2450E0';

/** The colours offered for a team, keyed by the i18n name under `colours`. */
export const TEAM_COLOR_OPTIONS = {
  orange: '#F2600C',
  red: '#DC2626',
  pink: '#DB2777',
  purple: '#7C3AED',
  blue: '#2563EB',
  sky: '#0EA5E9',
  teal: '#0D9488',
  green: '#16A34A',
  lime: '#84CC16',
  yellow: '#FACC15',
  white: '#FFFFFF',
  black: '#111111',
};
