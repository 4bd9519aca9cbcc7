import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'heading',
  tinted: 'accent',
  text: 'accent',
  destructive: 'onDestructive',
  destructiveTinted: 'error',
  onHighlight: 'onHighlight',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  /** `small` inside cards, `large` for a screen's main action. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.base, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={size === 'small' ? 'sm' : 'md'} color={color} />
      )}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.control },
  large: { minHeight: sizes.largeControl, borderRadius: radii.card },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  secondary: {
    backgroundColor: colors.inset,
    borderWidth: sizes.border,
    borderColor: colors.divider,
  },
  tinted: { backgroundColor: colors.accentTint },
  text: { paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: colors.destructive },
  destructiveTinted: { backgroundColor: colors.tones.error.background },
  onHighlight: { backgroundColor: colors.highlightInset, borderRadius: radii.pill },
}));
