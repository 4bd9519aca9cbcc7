import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Size } from '../../domain/mapProjection';
import { PIN_POINTER_LENGTH } from '../../domain/pinLayout';
import { maxFontScales } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export const MIN_PIN_SIZE: Size = { width: 28, height: 28 };
export const COMPACT_PIN_SIZE: Size = { width: 20, height: 20 };
const POINTER = { halfWidth: 6, overlap: 3 };

export interface PinAppearance {
  /** One of the theme's `pins` colours. */
  color: string;
  label?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** A small dot that is centred on its coordinate. `label` has at most two digits. */
  isCompact?: boolean;
}

interface MapPinProps extends PinAppearance {
  hasPointer: boolean;
  /** Reports the size without the pointer. */
  onSizeChange(size: Size): void;
}

export function MapPin({
  color,
  label,
  icon,
  isSelected = false,
  isCompact = false,
  hasPointer,
  onSizeChange,
}: MapPinProps): ReactElement {
  const styles = useStyles();
  const regularVariant = isSelected ? 'bodyStrong' : 'captionStrong';
  return (
    <View style={styles.pin}>
      <View
        style={[
          styles.pill,
          isSelected && styles.selectedPill,
          isCompact && styles.compactPill,
          { backgroundColor: color },
        ]}
        // A hidden tab reports a width of 0.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onSizeChange(layout)}
      >
        {icon && <Icon name={icon} size="xs" color="onPin" />}
        {label ? (
          <AppText
            variant={isCompact ? 'tabLabel' : regularVariant}
            allowFontScaling={!isCompact}
            color="onPin"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.chrome}
          >
            {label}
          </AppText>
        ) : null}
      </View>
      {hasPointer && <View style={[styles.pointer, { borderTopColor: color }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  pin: { alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: MIN_PIN_SIZE.width,
    minHeight: MIN_PIN_SIZE.height,
    paddingHorizontal: spacing.xs + sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.onPin,
    boxShadow: shadows.raised,
  },
  selectedPill: { minWidth: sizes.chip, minHeight: sizes.chip, paddingHorizontal: spacing.sm },
  compactPill: {
    minWidth: COMPACT_PIN_SIZE.width,
    minHeight: COMPACT_PIN_SIZE.height,
    paddingHorizontal: 0,
    borderWidth: sizes.border,
    boxShadow: shadows.card,
  },
  pointer: {
    marginTop: -POINTER.overlap,
    borderTopWidth: PIN_POINTER_LENGTH + POINTER.overlap,
    borderLeftWidth: POINTER.halfWidth,
    borderRightWidth: POINTER.halfWidth,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
  },
}));
