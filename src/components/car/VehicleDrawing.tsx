import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { VehicleModel } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { CarDrawing } from '../CarDrawing';
import { HeaderLandscape } from '../illustrations/HeaderLandscape';

const DRAWING_WIDTH_RATIO = 0.66;
const MAX_DRAWING_WIDTH = 320;

/** A model's body-type drawing in a landscape. Without a model it is a neutral car. */
export function VehicleDrawing({ model }: { model: VehicleModel | null }): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width * DRAWING_WIDTH_RATIO, MAX_DRAWING_WIDTH);
  return (
    <View style={styles.panel}>
      <HeaderLandscape />
      {/* In the preview, a bare Svg is painted below its absolutely positioned siblings. */}
      <View>
        <CarDrawing model={model} width={width} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    alignItems: 'center',
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
}));
