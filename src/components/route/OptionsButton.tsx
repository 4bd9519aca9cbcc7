import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countActiveOptions, type TripOptions } from '../../domain/tripInputs';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const BADGE_SIZE = 18;

interface OptionsButtonProps {
  options: TripOptions;
  onPress(): void;
}

export function OptionsButton({ options, onPress }: OptionsButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const count = countActiveOptions(options);
  return (
    <View>
      <IconButton
        icon="options-outline"
        variant="inset"
        label={count === 0 ? t('route.options.title') : t('route.options.activeCount', { count })}
        onPress={onPress}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tabLabel" color="onAccent" allowFontScaling={false}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
