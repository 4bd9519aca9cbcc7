import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/tokens';

export interface ScreenContentProps {
  /** Pass false for a screen that holds its own list or map. */
  isScrollable?: boolean;
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function ScreenScrollView({
  isScrollable = true,
  onRefresh,
  bottomInset,
  children,
}: ScreenContentProps & { bottomInset: number }): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useFocusedInputScroll();
  if (!isScrollable) {
    return <>{children}</>;
  }
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
