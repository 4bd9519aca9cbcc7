import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `card` on headers, `raised` over maps and photos, `inset` on cards, `plain` inside fields. */
  variant?: 'card' | 'raised' | 'inset' | 'plain' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'card',
  color = variant === 'primary' ? 'onAccent' : 'heading',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.base, styles[variant]]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, shadows }) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card, borderWidth: sizes.border, borderColor: colors.divider },
  raised: { backgroundColor: colors.card, boxShadow: shadows.raised },
  inset: { backgroundColor: colors.inset },
  plain: {},
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accent },
}));
