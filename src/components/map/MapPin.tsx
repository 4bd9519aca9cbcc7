import type { ReactElement } from 'react';
import { View } from 'react-native';

import { maxFontScales } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const PIN_SIZE = 28;
const POINTER = { halfWidth: 6, height: 8, overlap: 3 };
const LOCATION_DOT = { size: 18, borderWidth: 3, ringSize: 40, ringOpacity: 0.2 };

interface MapPinProps {
  /** One of the theme's `pins` colours. */
  color: string;
  label?: string;
  icon?: IconName;
  isSelected?: boolean;
}

/** Marker content for `anchor: 'bottom'`. */
export function MapPin({ color, label, icon, isSelected = false }: MapPinProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={[styles.pill, isSelected && styles.selectedPill, { backgroundColor: color }]}>
        {icon && <Icon name={icon} size="xs" color="onPin" />}
        {label ? (
          <AppText
            variant={isSelected ? 'bodyStrong' : 'captionStrong'}
            color="onPin"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.chrome}
          >
            {label}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.pointer, { borderTopColor: color }]} />
    </View>
  );
}

/** The driver's position or a trip's origin. Marker content for `anchor: 'center'`. */
export function LocationDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.location}>
      <View style={styles.locationRing} />
      <View style={styles.locationDot} />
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
    minWidth: PIN_SIZE,
    minHeight: PIN_SIZE,
    paddingHorizontal: spacing.xs + sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.onPin,
    boxShadow: shadows.raised,
  },
  selectedPill: { minWidth: sizes.chip, minHeight: sizes.chip, paddingHorizontal: spacing.sm },
  pointer: {
    marginTop: -POINTER.overlap,
    borderTopWidth: POINTER.height,
    borderLeftWidth: POINTER.halfWidth,
    borderRightWidth: POINTER.halfWidth,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
  },
  location: {
    width: LOCATION_DOT.ringSize,
    height: LOCATION_DOT.ringSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  locationRing: {
    position: 'absolute',
    width: LOCATION_DOT.ringSize,
    height: LOCATION_DOT.ringSize,
    borderRadius: radii.pill,
    backgroundColor: colors.accentGraphic,
    opacity: LOCATION_DOT.ringOpacity,
  },
  locationDot: {
    width: LOCATION_DOT.size,
    height: LOCATION_DOT.size,
    borderRadius: radii.pill,
    borderWidth: LOCATION_DOT.borderWidth,
    borderColor: colors.onPin,
    backgroundColor: colors.accentGraphic,
  },
}));
