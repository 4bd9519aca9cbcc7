import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName, Tone } from '../theme/colors';
import { iconSizes } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 'md', color = 'body', tone }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={tone ? colors.tones[tone].foreground : colors[color]}
    />
  );
}
