import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithDesign } from '../../../dev/testing/designHarness';
import { Slider } from '../Slider';

async function setUpSlider(value: number) {
  const onChange = jest.fn();
  await renderWithDesign(
    <Slider
      label="Charge"
      value={value}
      valueText={`${value}%`}
      minimum={0}
      maximum={100}
      onChange={onChange}
    />,
  );
  return { onChange, slider: await screen.findByRole('adjustable', { name: 'Charge' }) };
}

it('gives screen readers its name and valueText', async () => {
  const { slider } = await setUpSlider(90);

  expect(slider).toHaveAccessibilityValue({ text: '90%' });
});

it.each([
  ['increment', 90, 91],
  ['decrement', 90, 89],
  ['increment', 100, 100],
  ['decrement', 0, 0],
])('applies the action %s to %d, giving %d', async (actionName, value, expectedValue) => {
  const { slider, onChange } = await setUpSlider(value);

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
