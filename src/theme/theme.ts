import { darkColors, lightColors, type Colors } from './colors';
import { iconSizes, radii, sizes, spacing, typography } from './tokens';

export type ColorScheme = 'light' | 'dark';

const sharedTokens = { spacing, radii, sizes, iconSizes, typography };

export type Theme = typeof sharedTokens & {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string; accent: string };
};

export const themes: Record<ColorScheme, Theme> = {
  light: {
    ...sharedTokens,
    colorScheme: 'light',
    colors: lightColors,
    shadows: {
      card: '0 2px 12px rgba(17, 24, 22, 0.06)',
      raised: '0 6px 20px rgba(17, 24, 22, 0.12)',
      accent: '0 4px 10px rgba(8, 122, 84, 0.28)',
    },
  },
  dark: {
    ...sharedTokens,
    colorScheme: 'dark',
    colors: darkColors,
    // A shadow is invisible on a dark page, so a hairline ring separates surfaces.
    shadows: {
      card: '0 0 0 1px rgba(255, 255, 255, 0.05)',
      raised: '0 0 0 1px rgba(255, 255, 255, 0.09), 0 6px 20px rgba(0, 0, 0, 0.5)',
      accent: '0 4px 10px rgba(16, 201, 138, 0.2)',
    },
  },
};
