import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName, Tone } from '../theme/colors';
import { maxFontScales, typography, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `body` for regular weights and `heading` for bold ones. */
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

/** Larger variants scale less, so that amounts do not break and headings stay below `title`. */
function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= typography.title.fontSize) {
    return maxFontScales.largeVariant;
  }
  return fontSize >= typography.headline.fontSize ? maxFontScales.heading : maxFontScales.content;
}

export function AppText({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = typography[variant].fontWeight === '400' ? 'body' : 'heading';
  const variantStyle: TextStyle = {
    ...typography[variant],
    color: tone ? colors.tones[tone].foreground : colors[color ?? defaultColor],
    fontVariant: ['tabular-nums'],
    textAlign: align,
  };
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[variantStyle, style]}
    />
  );
}
