import { darkColors, lightColors, type ColorName } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES: ColorName[] = ['page', 'card', 'inset', 'header', 'accentTint'];

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function calculateLuminance(color: string): number {
  const readChannel = (offset: number) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrast(first: string, second: string): number {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  it.each([
    ...combineColors(['heading', 'body', 'muted', 'accent', 'error'], SURFACES),
    ...combineColors(
      ['onHighlight', 'onHighlightMuted', 'onHighlightAccent', 'onHighlightError'],
      ['highlight'],
    ),
    ...combineColors(['onAccent'], ['accent']),
    ...combineColors(['onDestructive'], ['destructive']),
    ...combineColors(['body'], ['track']),
    ...combineColors(['accent'], ['thumb']),
  ])('text in %s on %s reaches 4.5:1', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(colors.tones))('the %s tone reaches 4.5:1', (_name, tone) => {
    expect(calculateContrast(tone.foreground, tone.background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(colors.pins))('the label of a %s pin reaches 4.5:1', (_status, fill) => {
    expect(calculateContrast(colors.onPin, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(combineColors(['outline', 'accentGraphic'], ['page', 'card']))(
    'graphics in %s on %s reach 3:1',
    (foreground, background) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
