import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/tokens';

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().width < sizes.compactWidth;
}
