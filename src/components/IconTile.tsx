import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

const TILE_SIZES = { sm: 32, md: 40, lg: 48, xl: 56 } as const;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
  shape?: 'circle' | 'square';
}

export function IconTile({
  icon,
  tone = 'success',
  size = 'md',
  shape = 'circle',
}: IconTileProps): ReactElement {
  const { colors, radii } = useTheme();
  return (
    <View
      style={{
        width: TILE_SIZES[size],
        height: TILE_SIZES[size],
        borderRadius: shape === 'circle' ? radii.pill : radii.control,
        backgroundColor: colors.tones[tone].background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size} tone={tone} />
    </View>
  );
}
