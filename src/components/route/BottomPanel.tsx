import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import type { RouteLayout } from '../../hooks/route/useRouteLayout';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import { createThemedStyles } from '../../theme/useTheme';

interface BottomPanelProps {
  layout: RouteLayout;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A panel over the map that is as high as its content, and scrolls on a small screen. */
export function BottomPanel({
  layout,
  footer,
  scrollViewRef,
  children,
}: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const paddingBottom = useTabBarInset();
  return (
    <View
      style={[styles.panel, { maxHeight: layout.maxPanelHeight, paddingBottom }]}
      onLayout={({ nativeEvent }) => layout.setPanelHeight(nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  compactContent: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
