import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../platform/PlatformContext';
import { EmptyState } from './StateViews';

/** Replaces the app after a rendering error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { system } = usePlatform();
  // An error in the first render occurs before the navigator hides the splash screen.
  useEffect(() => system.hideSplashScreen(), [system]);
  return (
    <EmptyState
      drawing="error"
      title={t('common.states.recoveryTitle')}
      message={t('common.states.recoveryMessage')}
      action={{
        label: t('common.states.recoveryAction'),
        icon: 'refresh',
        onPress: resetErrorBoundary,
      }}
    />
  );
}
