export type Tone = 'success' | 'warning' | 'error' | 'info' | 'neutral';

export const lightColors = {
  page: '#F7F9F8',
  card: '#FFFFFF',
  inset: '#EDF2F0',
  header: '#EAF7F1',
  /** The background of a segmented control, and its selected segment. */
  track: '#E1E9E5',
  thumb: '#FFFFFF',
  heading: '#111816',
  body: '#34403B',
  muted: '#5E6D68',
  divider: '#DFE5E2',
  outline: '#7C8A85',
  /** For text and button fills. */
  accent: '#087A54',
  onAccent: '#FFFFFF',
  /** For icons, charts and the route line; too light for text. */
  accentGraphic: '#0E9F6E',
  accentTint: '#E6F7F0',
  error: '#B91C1C',
  destructive: '#DC2626',
  onDestructive: '#FFFFFF',
  highlight: '#111827',
  onHighlight: '#FFFFFF',
  onHighlightMuted: '#C3C9D1',
  onHighlightAccent: '#4AE2AC',
  onHighlightError: '#FCA5A5',
  highlightInset: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(11, 15, 14, 0.55)',
  transparent: 'transparent',
  tones: {
    success: { foreground: '#087A54', background: '#D5F6E7' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    error: { foreground: '#B91C1C', background: '#FEE2E2' },
    info: { foreground: '#0369A1', background: '#E0F2FE' },
    neutral: { foreground: '#34403B', background: '#EDF2F0' },
  },
  pins: {
    free: '#087A54',
    busy: '#B45309',
    faulty: '#DC2626',
    unknown: '#64748B',
    destination: '#111827',
  },
  onPin: '#FFFFFF',
};

export type Colors = typeof lightColors;

/** The name of a colour that is not part of a group such as `tones`. */
export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

export const darkColors: Colors = {
  page: '#0B0F0E',
  card: '#121917',
  inset: '#1B2522',
  header: '#0D1C17',
  track: '#1B2522',
  thumb: '#2E3D38',
  heading: '#F4F7F6',
  body: '#C4CECA',
  muted: '#8E9A96',
  divider: '#27312E',
  outline: '#66736E',
  accent: '#10C98A',
  onAccent: '#0B0F0E',
  accentGraphic: '#10C98A',
  accentTint: '#0E2A22',
  error: '#F87171',
  destructive: '#EF4444',
  onDestructive: '#0B0F0E',
  highlight: '#113E30',
  onHighlight: '#FFFFFF',
  onHighlightMuted: '#C3D6CF',
  onHighlightAccent: '#4AE2AC',
  onHighlightError: '#FCA5A5',
  highlightInset: 'rgba(255, 255, 255, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
  tones: {
    success: { foreground: '#4AE2AC', background: '#11362B' },
    warning: { foreground: '#FBBF24', background: '#342D15' },
    error: { foreground: '#F87171', background: '#331F1E' },
    info: { foreground: '#38BDF8', background: '#182938' },
    neutral: { foreground: '#C4CECA', background: '#212B28' },
  },
  pins: { ...lightColors.pins, destination: '#52637A' },
  onPin: lightColors.onPin,
};
