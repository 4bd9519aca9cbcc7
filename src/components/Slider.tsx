import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { sizes } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Stack';

interface SliderProps {
  label: string;
  value: number;
  /** `value` as the user reads it, such as `%90`. */
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange(value: number): void;
}

export function Slider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step = 1,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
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
      <NativeSlider
        role="slider"
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        // The native slider is not a `View`, which is what translates `aria-*` on a phone.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={() => haptics.playSelection()}
        minimumTrackTintColor={colors.accentGraphic}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  slider: { height: sizes.touchTarget },
});
