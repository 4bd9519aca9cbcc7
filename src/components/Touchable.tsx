import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { usePlatform } from '../platform/PlatformContext';
import { motion, opacities } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. It replaces the text of `children` for screen readers. */
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  hasSelectionHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Reanimated skips the spring under the reduced-motion setting. */
export function Touchable({
  label,
  onPress,
  isDisabled = false,
  hasSelectionHaptic = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = usePlatform();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDisabled
      ? opacities.disabled
      : interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));

  function handlePress(): void {
    if (hasSelectionHaptic) {
      haptics.playSelection();
    }
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, motion.pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.pressSpring))}
      style={[style, animatedStyle]}
    />
  );
}
