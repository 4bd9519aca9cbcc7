import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion, opacities, radii, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const THUMBNAIL_SIZE = 64;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** One placeholder block, inside a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = spacing.md }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.control, backgroundColor: colors.divider }} />
  );
}

/** Pulses its placeholders and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(opacities.disabled, { duration: motion.pulseDurationMs });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of a list of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
            <Column isFlexible gap="sm">
              <Skeleton width="40%" />
              <Skeleton width="80%" height={spacing.lg} />
              <Skeleton width="60%" />
            </Column>
          </Row>
          <Skeleton height={sizes.touchTarget} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
