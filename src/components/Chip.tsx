import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { maxFontScales } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** `checkbox` for a toggle, `radio` for one of a set, `button` for an action or a menu. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'body';
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hasSelectionHaptic
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.chrome}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size="xs" color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls chips horizontally, across the screen margin of its parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
