import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

/** Faint hills along the bottom edge of its parent. */
export function HeaderLandscape(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 390 100" preserveAspectRatio="none">
        <Path
          d="M70 100C150 96 190 40 250 40c34 0 44 16 70 12 28-4 42-44 70-50v98Z"
          fill={colors.accentGraphic}
          opacity={0.07}
        />
        <Path
          d="M0 86c50-14 90 4 150 4 70 0 100-26 156-26 36 0 60 8 84 14v22H0Z"
          fill={colors.accentGraphic}
          opacity={0.08}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, top: '25%' },
});
