import { renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithDesign } from '../../../dev/testing/designHarness';
import { useFontScale } from '../../hooks/useFontScale';
import { AppText } from '../AppText';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['body', 2],
  ['section', 1.7],
  ['largeFigure', 1.6],
] as const)('enlarges %s text at most %d times', async (variant, expectedScale) => {
  await renderWithDesign(<AppText variant={variant}>₺12.345,67</AppText>);

  expect(await screen.findByText('₺12.345,67')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it('enlarges layouts no more than their text', () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 3.5 });

  expect(renderHook(useFontScale).result.current).toBe(2);
});
