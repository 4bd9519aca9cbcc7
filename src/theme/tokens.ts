import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const iconSizes = { xs: 13, sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const sizes = {
  border: 1,
  selectedBorder: 2,
  touchTarget: 44,
  control: 48,
  largeControl: 52,
  chip: 36,
  bar: 6,
  tabBar: 68,
  contentMaxWidth: 560,
  /** Below this window width, rows of several columns use their compact layout. */
  compactWidth: 360,
} as const;

export const opacities = { disabled: 0.5, pressed: 0.85 } as const;

export const motion = {
  pressedScale: 0.975,
  pressSpring: { damping: 20, stiffness: 400, mass: 0.6 },
  fadeDurationMs: 180,
  growDurationMs: 500,
  pulseDurationMs: 900,
} as const;

/** From this font scale, rows that cannot hold large text become columns. */
export const LARGE_FONT_SCALE = 1.3;

/** Limits on the phone's text size, which reaches about 3.5 on iOS. `chrome` is for fixed bars. */
export const maxFontScales = {
  tabLabel: 1.15,
  chrome: 1.4,
  largeVariant: 1.6,
  heading: 1.7,
  content: 2,
} as const;

export const typography = {
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  input: { fontSize: 16, fontWeight: '400' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 21, lineHeight: 28, fontWeight: '800' },
  figure: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  largeFigure: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
