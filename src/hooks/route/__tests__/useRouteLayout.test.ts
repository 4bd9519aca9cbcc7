import { act, renderHook } from '@testing-library/react-native';

import { useRouteLayout } from '../useRouteLayout';

it.each([280, 360, 844])('has ascending sheetHeights at a screen height of %d', (screenHeight) => {
  const { result } = renderHook(() => useRouteLayout(true));

  act(() => {
    result.current.setTopBarHeight(56);
    result.current.setScreenHeight(screenHeight);
  });

  const [collapsedHeight, halfHeight, expandedHeight] = result.current.sheetHeights;
  expect(collapsedHeight).toBeLessThan(halfHeight);
  expect(halfHeight).toBeLessThan(expandedHeight);
});
