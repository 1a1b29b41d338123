import { ensureContrast, getContrastRatio, mixColors } from './colorMath.js';
import { BRAND_COLOR, palettes } from './colors.js';

const BLACK = '#000000';
const MIN_MARK_CONTRAST = 2.8;
const MIN_TEXT_CONTRAST = 4.5;
const GLOW_MIX_RATIO = 0.4;

/** White where it has enough contrast on `fillColor`, and otherwise black. */
export function getReadableTextColor(fillColor) {
  const isWhiteReadable = getContrastRatio(fillColor, palettes.hero.text) >= MIN_TEXT_CONTRAST;
  return isWhiteReadable ? palettes.hero.text : BLACK;
}

/**
 * Shades of a team's colour that stay visible when the team picks white, yellow or black.
 *
 * @param {string | undefined} teamColour Absent for a personal event, which takes the brand colour.
 * @param {'light' | 'dark' | 'hero'} scheme
 * @returns {{ mark: string, tint: string, onTint: string, glow: string }} `mark`
 *   fills bars and dots, `tint` is a pale fill, and `glow` lights the hero panel.
 */
export function getTeamColors(teamColour, scheme) {
  const baseColor = teamColour ?? BRAND_COLOR;
  const { background, surface, text } = scheme === 'light' ? palettes.light : palettes.dark;
  const mark = ensureContrast(baseColor, {
    backgroundColor: surface,
    targetColor: text,
    minContrast: MIN_MARK_CONTRAST,
  });
  const tint = mixColors(mark, background, scheme === 'light' ? 0.82 : 0.7);
  const onTint = ensureContrast(mark, {
    backgroundColor: tint,
    targetColor: text,
    minContrast: MIN_TEXT_CONTRAST,
  });
  const glow = ensureContrast(mixColors(baseColor, palettes.light.hero, GLOW_MIX_RATIO), {
    backgroundColor: palettes.hero.textMuted,
    targetColor: palettes.light.hero,
    minContrast: MIN_TEXT_CONTRAST,
  });
  return { mark, tint, onTint, glow };
}
