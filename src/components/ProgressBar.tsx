import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorName } from '../theme/colors';
import { motion } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: text beside the bar states the value. */
export function ProgressBar({ fraction, color = 'accentGraphic' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthPct = useSharedValue(0);
  useEffect(() => {
    const targetPct = Math.min(Math.max(fraction, 0), 1) * 100;
    widthPct.set(withTiming(targetPct, { duration: motion.growDurationMs }));
  }, [fraction, widthPct]);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${widthPct.get()}%` }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: sizes.bar, borderRadius: radii.pill },
}));
