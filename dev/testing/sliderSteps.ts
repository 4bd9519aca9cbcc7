import NativeSlider from '@react-native-community/slider';
import { act, screen, within } from '@testing-library/react-native';

/** Drags the slider named `label` to `value`. */
export async function setSliderValue(label: string, value: number): Promise<void> {
  const control = await screen.findByRole('adjustable', { name: label });
  const { onValueChange } = within(control).UNSAFE_getByType(NativeSlider).props;
  await act(async () => onValueChange(value));
}
