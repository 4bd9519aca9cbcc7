import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { HeaderLandscape } from './illustrations/HeaderLandscape';
import { Logo } from './illustrations/Logo';
import { Row } from './Stack';

const LOGO_SIZE = 36;

interface TabHeaderProps {
  title: string;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** Search, chips or segmented controls below the title. */
  children?: ReactNode;
}

export function TabHeader({ title, actions, children }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.sm) + spacing.xs }]}>
      <HeaderLandscape />
      <Row style={styles.titleRow}>
        <Logo size={LOGO_SIZE} />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.chrome}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
    overflow: 'hidden',
    zIndex: 1,
  },
  titleRow: { minHeight: sizes.touchTarget },
  title: { flex: 1, marginLeft: spacing.xxs },
}));
