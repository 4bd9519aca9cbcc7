import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

/** The distance from the bottom of the window to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.md;
}
