import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

/** Place it in a `Row`, or it stretches to the width of its parent. */
export function Badge({ label, tone = 'neutral', icon, hasDot }: BadgeProps): ReactElement {
  const styles = useStyles();
  const gap = spacing.xs * useFontScale();
  const { foreground, background } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background, gap }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: foreground }]} />}
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  dot: { width: sizes.bar, height: sizes.bar, borderRadius: radii.pill },
  label: { flexShrink: 1 },
}));
