import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../theme/colors';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { FirstLineIcon } from './FirstLineIcon';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors.tones[tone];

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && tone === 'error') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <FirstLineIcon name={icon} tone={tone} textVariant={title ? 'bodyStrong' : 'caption'} />
      <Column isFlexible gap="xxs">
        {title ? (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" tone={tone}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon name="arrow-forward" size="sm" tone={tone} />
          </Touchable>
        )}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md + spacing.xxs,
    borderRadius: radii.control,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    marginBottom: -spacing.sm,
  },
  actionLabel: { flexShrink: 1 },
}));
