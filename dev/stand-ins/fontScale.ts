import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of a react-native-web component, which is a result of `forwardRef`. */
interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Simulates the phone's text size, which react-native-web fixes at 1: `useWindowDimensions` reports
 * `fontScale`, and text scales linearly up to its `maxFontSizeMultiplier`. Call before rendering.
 */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
