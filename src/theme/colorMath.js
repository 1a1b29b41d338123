// WCAG 2 contrast and colour mixing on `#RRGGBB` strings.

const CONTRAST_STEP = 0.05;

function parseChannels(color) {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `ratio` 0 gives `fromColor`, and 1 gives `toColor`. */
export function mixColors(fromColor, toColor, ratio) {
  const toChannels = parseChannels(toColor);
  const hexChannels = parseChannels(fromColor).map((channel, index) =>
    Math.round(channel + (toChannels[index] - channel) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}

/** Mixes `color` toward `targetColor` until it has `minContrast` against `backgroundColor`. */
export function ensureContrast(color, { backgroundColor, targetColor, minContrast }) {
  for (let ratio = 0; ratio < 1; ratio += CONTRAST_STEP) {
    const candidate = mixColors(color, targetColor, ratio);
    if (getContrastRatio(candidate, backgroundColor) >= minContrast) {
      return candidate;
    }
  }
  return targetColor;
}
