import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ShowToast } from '../hooks/useToast';
import { usePlatform } from '../platform/PlatformContext';
import type { Tone } from '../theme/colors';
import { motion, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { TONE_ICONS } from './Notice';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = usePlatform();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      setToast({ message, tone });
      AccessibilityInfo.announceForAccessibility(message);
      if (tone === 'success') {
        haptics.playSuccess();
      } else if (tone === 'error') {
        haptics.playError();
      }
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp.duration(motion.fadeDurationMs)}
          style={[styles.toast, { top: insets.top + spacing.sm }]}
        >
          <IconTile icon={TONE_ICONS[toast.tone]} tone={toast.tone} size="sm" />
          <AppText variant="bodyStrong" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
