import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { StateDrawing, type DrawingName } from './illustrations/StateDrawing';

const MESSAGE_MAX_WIDTH = 300;
/** In a lower window, the full-size drawing would push the action under the tab bar. */
const FULL_DRAWING_MIN_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'isLoading'>;
  /** A smaller drawing and padding, for use inside a card or sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  drawing,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const isWindowLow = useWindowDimensions().height < FULL_DRAWING_MIN_WINDOW_HEIGHT;
  return (
    <View aria-live="polite" style={[styles.container, !isCompact && styles.expanded]}>
      <StateDrawing name={drawing} isCompact={isCompact || isWindowLow} />
      <AppText role="heading" variant={isCompact ? 'headline' : 'section'} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface FailureStateProps extends Partial<Omit<EmptyStateProps, 'action'>> {
  onRetry?(): void;
}

/** `message` names the cause. */
export function ErrorState({ onRetry, ...stateProps }: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="error"
      title={t('common.states.errorTitle')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      {...stateProps}
    />
  );
}

export function OfflineState(stateProps: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorState
      drawing="offline"
      title={t('common.states.offlineTitle')}
      message={t('common.states.offlineMessage')}
      {...stateProps}
    />
  );
}

interface GuestStateProps extends Omit<EmptyStateProps, 'action'> {
  onSignIn(): void;
}

export function GuestState({ onSignIn, ...stateProps }: GuestStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...stateProps}
      action={{ label: t('common.signIn'), icon: 'log-in-outline', onPress: onSignIn }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  expanded: { flexGrow: 1, padding: spacing.lg },
  message: { maxWidth: MESSAGE_MAX_WIDTH },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
