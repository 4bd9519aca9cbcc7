import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '../theme/tokens';

/** The factor by which body text is enlarged. Multiply a width that must hold text by it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.content);
}
