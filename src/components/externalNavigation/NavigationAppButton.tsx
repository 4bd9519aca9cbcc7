import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFontScale } from '../../hooks/useFontScale';
import type { NavigationApp } from '../../platform/externalNavigation';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const APP_ICONS: Record<NavigationApp, IconName> = {
  googleMaps: 'map',
  yandexNavigation: 'navigate',
};
/** Multiplied by the font scale, so that the buttons stack at large text sizes. */
const MIN_BUTTON_WIDTH = 130;

interface NavigationAppButtonProps {
  app: NavigationApp;
  isMissing: boolean;
  onPress(): void;
}

export function NavigationAppButton({
  app,
  isMissing,
  onPress,
}: NavigationAppButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const name = t(`route.navigation.${app}`);
  const note = t(isMissing ? 'route.navigation.notInstalled' : 'route.navigation.start');
  const color = isMissing ? 'heading' : 'onAccent';
  return (
    <Touchable
      label={`${name}, ${note}`}
      isDisabled={isMissing}
      onPress={onPress}
      style={[
        styles.button,
        isMissing && styles.missing,
        { minWidth: MIN_BUTTON_WIDTH * fontScale },
      ]}
    >
      <Icon name={APP_ICONS[app]} color={color} />
      <AppText variant="bodyStrong" color={color} align="center">
        {name}
      </AppText>
      <AppText variant="caption" color={color} align="center">
        {note}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  missing: { backgroundColor: colors.tones.neutral.background },
}));
