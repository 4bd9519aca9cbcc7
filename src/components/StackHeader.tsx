import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface StackHeaderProps {
  title: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode;
}

export function StackHeader({ title, isModal, headerAction }: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.chrome}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.page,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
}));
