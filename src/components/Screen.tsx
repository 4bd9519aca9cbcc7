import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { ScreenScrollView, type ScreenContentProps } from './ScreenScrollView';
import { StackHeader, type StackHeaderProps } from './StackHeader';

interface ScreenProps extends StackHeaderProps, ScreenContentProps {
  /** Fixed below the header. */
  headerContent?: ReactNode;
  /** Fixed at the bottom, above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** A stack screen: a fixed header, content and an optional footer. */
export function Screen({
  title,
  isModal,
  headerAction,
  headerContent,
  footer,
  ...contentProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <StackHeader title={title} isModal={isModal} headerAction={headerAction} />
      {headerContent}
      <ScreenScrollView {...contentProps} bottomInset={spacing.lg + (footer ? 0 : insets.bottom)} />
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
