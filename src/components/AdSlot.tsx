import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useHouseBanner } from '../hooks/useHouseBanner';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

/** The house banner, labelled as advertising. Takes no space when there is none. */
export function AdSlot({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const banner = useHouseBanner();
  if (!banner) {
    return null;
  }

  const { title, body, openTarget } = banner;
  const content = (
    <>
      <View style={styles.icon}>
        <Icon name="megaphone-outline" color="accent" />
      </View>
      <Column isFlexible gap="xxs">
        <AppText variant="captionStrong" color="accent">
          {t('catalogue.ad.label')}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        {body ? <AppText variant="caption">{body}</AppText> : null}
      </Column>
    </>
  );
  if (!openTarget) {
    return <View style={[styles.banner, style]}>{content}</View>;
  }
  return (
    <Touchable
      role="link"
      label={`${t('catalogue.ad.label')}: ${title}`}
      accessibilityHint={body}
      onPress={openTarget}
      style={[styles.banner, style]}
    >
      {content}
      <Icon name="chevron-forward" size="sm" color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  icon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.card },
}));
