import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { STOP_NUMBER_SIZE } from './batteryChartGeometry';

interface StopNumberProps {
  number: number;
  style?: StyleProp<ViewStyle>;
}

/** A stop's number on the battery chart. */
export function StopNumber({ number, style }: StopNumberProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.dot, style]}>
      <AppText variant="tabLabel" color="onAccent" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  dot: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
