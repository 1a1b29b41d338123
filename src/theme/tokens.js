/** A 4-point scale; `edge` is the distance from the screen's side. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 };

export const radii = { small: 8, field: 14, card: 16, hero: 24, sheet: 28, full: 999 };

export const MIN_TOUCH_SIZE = 44;

const TABULAR_NUMERALS = ['tabular-nums'];

export const typography = {
  display: { fontSize: 54, lineHeight: 56, fontWeight: '800', letterSpacing: -1.2 },
  title: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -1 },
  heading: { fontSize: 24, lineHeight: 29, fontWeight: '800', letterSpacing: -0.6 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  rowTitle: { fontSize: 16, lineHeight: 20, fontWeight: '700', letterSpacing: -0.2 },
  cardTitle: { fontSize: 14, lineHeight: 18, fontWeight: '700', letterSpacing: -0.2 },
  time: { fontSize: 16, lineHeight: 20, fontWeight: '700', fontVariant: TABULAR_NUMERALS },
  control: { fontSize: 16, lineHeight: 20, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  label: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;

/** Type that is already large grows less with the system's text size, as on iOS and Android. */
export const MAX_FONT_SCALE_BY_VARIANT = {
  display: 1.1,
  title: 1.25,
  heading: 1.4,
  subheading: 1.7,
};
