import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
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
          <IconButton icon="close" label={t('common.close')} variant="inset" onPress={onClose} />
        }
      />
      {headerContent}
    </View>
  );
}

/** A modal sheet with a fixed title and scrolling content. */
export function Sheet({
  isOpen,
  isFullHeight,
  children,
  ...headerProps
}: SheetModalProps & SheetHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A long title in large text would cover most of the sheet.
  const isHeaderFixed = !useIsLargeText();
  return (
    <SheetModal isOpen={isOpen} isFullHeight={isFullHeight} onClose={headerProps.onClose}>
      <BottomSheetScrollView
        stickyHeaderIndices={isHeaderFixed ? STICKY_HEADER_INDICES : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
      >
        <SheetHeader {...headerProps} />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
