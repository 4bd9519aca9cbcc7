import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchOrigin } from '../../hooks/stations/useSearchOrigin';
import { usePlatform } from '../../platform/PlatformContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { SelectField } from '../SelectField';
import { SkeletonCards } from '../Skeleton';
import { Column } from '../Stack';
import { EmptyState } from '../StateViews';

interface LocationPromptProps {
  status: Exclude<SearchOrigin['status'], 'located'>;
  onLocate(): void;
  onTypeLocation(): void;
}

/** The tab's content until it has an origin. Each `status` after the permission check offers a typed location. */
export function LocationPrompt({
  status,
  onLocate,
  onTypeLocation,
}: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const typedLocationField = (
    <SelectField
      label={t('stations.location.useTyped')}
      placeholder={t('stations.location.typedPlaceholder')}
      icon="search"
      valueText={null}
      onPress={onTypeLocation}
    />
  );

  if (status === 'checkingPermission') {
    return <SkeletonCards />;
  }
  if (status === 'locating') {
    return (
      <>
        <Card>{typedLocationField}</Card>
        <AppText color="muted" align="center" aria-live="polite">
          {t('stations.location.locating')}
        </AppText>
        <SkeletonCards count={2} />
      </>
    );
  }
  const isFirstRequest = status === 'needsPermission';
  return (
    <Card>
      <Column gap="lg">
        <EmptyState
          isCompact
          drawing={isFirstRequest ? 'station' : 'location'}
          title={t(
            isFirstRequest
              ? 'stations.location.introTitle'
              : `route.states.location.${status}.title`,
          )}
          message={t(
            isFirstRequest
              ? 'stations.location.introMessage'
              : `route.states.location.${status}.message`,
          )}
        />
        {isFirstRequest && (
          <Button
            size="large"
            icon="locate"
            label={t('stations.location.useCurrent')}
            onPress={onLocate}
          />
        )}
        {typedLocationField}
        {status === 'blocked' && (
          <Button
            variant="secondary"
            icon="settings-outline"
            label={t('stations.location.openSettings')}
            onPress={() => void system.openSettings()}
          />
        )}
        {!isFirstRequest && status !== 'blocked' && (
          <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onLocate} />
        )}
      </Column>
    </Card>
  );
}
