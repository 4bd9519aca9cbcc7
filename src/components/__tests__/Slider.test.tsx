import { screen } from '@testing-library/react-native';

import { renderWithDesign } from '../../../dev/testing/designHarness';
import { Slider } from '../Slider';

it('names the native slider with properties that a native view reads', async () => {
  await renderWithDesign(
    <Slider
      label="Charge"
      value={90}
      valueText="90%"
      minimum={0}
      maximum={100}
      onChange={jest.fn()}
    />,
  );

  expect((await screen.findByLabelText('Charge')).props).toMatchObject({
    accessibilityLabel: 'Charge',
    accessibilityValue: { text: '90%' },
  });
});
