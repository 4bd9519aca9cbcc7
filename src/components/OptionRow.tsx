import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Undefined for an action, which is a button and not a radio button. */
  isSelected?: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'heading'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </Column>
      {isSelected && <Icon name="checkmark-circle" color="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accentTint },
}));
