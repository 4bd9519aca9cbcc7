import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { SectionHeader } from './SectionHeader';
import { SheetModal, type SheetModalProps } from './SheetModal';

const STICKY_HEADER_INDICES = [0];

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Fixed below the title, such as a search field. */
  headerContent?: ReactNode;
  onClose(): void;
}

export function SheetHeader({
  title,
  subtitle,
  headerContent,
  onClose,
}: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SectionHeader
        title={title}
        subtitle={subtitle}
        action={
          <View style={styles.closeButton}>
            <IconButton icon="close" label={t('common.close')} variant="inset" onPress={onClose} />
          </View>
        }
      />
      {headerContent}
    </View>
  );
}

interface SheetProps extends SheetModalProps, SheetHeaderProps {
  /** Fixed at the bottom, above the home indicator. */
  footer?: ReactNode;
}

/** A modal sheet with a fixed title, scrolling content and an optional footer. */
export function Sheet({
  isOpen,
  isFullHeight,
  footer,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // A long title in large text would cover most of the sheet.
  const isHeaderFixed = !useIsLargeText();
  // The sheet takes its height from the scrolling content, so that content reserves the footer's.
  const paddingBottom = (footer ? footerHeight : insets.bottom) + spacing.lg;
  return (
    <SheetModal isOpen={isOpen} isFullHeight={isFullHeight} onClose={headerProps.onClose}>
      <View style={styles.container}>
        <BottomSheetScrollView
          stickyHeaderIndices={isHeaderFixed ? STICKY_HEADER_INDICES : undefined}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
        >
          <SheetHeader {...headerProps} />
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </SheetModal>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  container: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
  },
  closeButton: { alignSelf: 'flex-start' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
