import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { sizes } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Stack';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  /** `value` as the user reads it, such as `%90`. */
  valueText: string;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

/** Selects an integer from `minimum` to `maximum`. */
export function Slider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = usePlatform();

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const adjustedValue = nativeEvent.actionName === 'increment' ? value + 1 : value - 1;
    onChange(Math.min(Math.max(adjustedValue, minimum), maximum));
  }

  return (
    <View>
      <Row justify="space-between">
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="headline" color="accent">
          {valueText}
        </AppText>
      </Row>
      {/* The library's iOS view drops the accessible name, so its parent is the control. */}
      <View
        accessible
        // `role="slider"` does not set the trait that enables VoiceOver's swipes.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <View aria-hidden>
          <NativeSlider
            value={value}
            minimumValue={minimum}
            maximumValue={maximum}
            step={1}
            tapToSeek
            onValueChange={onChange}
            onSlidingComplete={() => haptics.playSelection()}
            minimumTrackTintColor={colors.accentGraphic}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  slider: { height: sizes.touchTarget },
});
