import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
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
  const [toasts, setToasts] = useState<{ message: string; tone: Tone }[]>([]);

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => {
      // An `info` toast is news, such as a new account; the next confirmation must not hide it.
      setToasts((shownToasts) => [
        ...shownToasts.filter((toast) => toast.tone === 'info' && toast.message !== message),
        { message, tone },
      ]);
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
    if (toasts.length === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setToasts([]), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toasts]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.list, { top: insets.top + spacing.sm }]}>
        {toasts.map((toast) => (
          <Animated.View
            key={toast.message}
            role="status"
            entering={FadeInUp.duration(motion.fadeDurationMs)}
            style={styles.toast}
          >
            <IconTile icon={TONE_ICONS[toast.tone]} tone={toast.tone} size="sm" />
            <AppText variant="bodyStrong" style={styles.message}>
              {toast.message}
            </AppText>
          </Animated.View>
        ))}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  list: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
}));
