import { getContrastRatio } from './colorMath.js';
import { palettes, TEAM_COLOR_OPTIONS } from './colors.js';
import { getReadableTextColor, getTeamColors } from './teamColors.js';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accent', 'success', 'warning', 'danger'].flatMap(foreground =>
    ['background', 'surface', 'sheet'].map(background => [foreground, background]),
  ),
  ...['accent', 'success', 'warning', 'danger'].flatMap(tone => [
    [tone, `${tone}Surface`],
    ['text', `${tone}Surface`],
    ['textMuted', `${tone}Surface`],
    ['textInverse', tone],
  ]),
  ['textInverse', 'text'],
  ['textMuted', 'border'],
  ['text', 'busy'],
];

it('gives black on white a contrast of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'])('%s scheme', scheme => {
  const colors = palettes[scheme];

  it.each(TEXT_PAIRS)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['hero', 'tabBar'])('keeps muted text readable on %s', background => {
    const ratio = getContrastRatio(palettes.hero.textMuted, colors[background]);
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(Object.entries(TEAM_COLOR_OPTIONS))('a %s team', (_, teamColour) => {
    const { mark, tint, onTint, glow } = getTeamColors(teamColour, scheme);

    it('has a mark that is visible on a card', () => {
      expect(getContrastRatio(mark, colors.surface)).toBeGreaterThanOrEqual(2.8);
    });

    it.each([
      ['avatar', getReadableTextColor(teamColour), teamColour],
      ['tint', onTint, tint],
      ['hero glow', palettes.hero.textMuted, glow],
    ])('has readable text on its %s', (__, foreground, background) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
    });
  });
});
