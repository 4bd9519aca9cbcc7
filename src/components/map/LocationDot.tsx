import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Size } from '../../domain/mapProjection';
import { createThemedStyles } from '../../theme/useTheme';

export const LOCATION_DOT_SIZE: Size = { width: 18, height: 18 };
const DOT_BORDER_WIDTH = 3;
const RING_SIZE: Size = { width: 40, height: 40 };
const RING_OPACITY = 0.2;

/** The driver's position or a trip's origin. */
export function LocationDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.ring} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  container: { ...RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    ...RING_SIZE,
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.accentGraphic,
    opacity: RING_OPACITY,
  },
  dot: {
    ...LOCATION_DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: DOT_BORDER_WIDTH,
    borderColor: colors.onPin,
    backgroundColor: colors.accentGraphic,
  },
}));
