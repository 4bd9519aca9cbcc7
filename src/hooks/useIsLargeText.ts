import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '../theme/tokens';

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
