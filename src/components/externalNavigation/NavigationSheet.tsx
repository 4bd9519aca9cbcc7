import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type NavigationTarget,
  useExternalNavigation,
} from '../../hooks/externalNavigation/useExternalNavigation';
import { NAVIGATION_APPS } from '../../platform/externalNavigation';
import { IconTile } from '../IconTile';
import { OptionRow } from '../OptionRow';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { NavigationAppButton } from './NavigationAppButton';

interface NavigationSheetProps {
  /** Null closes the sheet. */
  target: NavigationTarget | null;
  subtitle?: string;
  /** Shown above the navigation buttons. */
  summary?: ReactNode;
  /** `OptionRow`s shown after the sheet's own. */
  children?: ReactNode;
  /** Adds a link to Station Detail. The sheet closes first. */
  onOpenStationDetail?(): void;
  onClose(): void;
}

function NavigationActions({
  target,
  children,
}: {
  target: NavigationTarget;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { missingApps, openDirections, shareLocation } = useExternalNavigation(target);
  return (
    <>
      <Row align="stretch" canWrap>
        {NAVIGATION_APPS.map((app) => (
          <NavigationAppButton
            key={app}
            app={app}
            isMissing={missingApps.includes(app)}
            onPress={() => openDirections(app)}
          />
        ))}
      </Row>
      <Column>
        <OptionRow
          label={t('route.navigation.share')}
          leading={<IconTile icon="share-outline" size="sm" tone="neutral" />}
          onPress={shareLocation}
        />
        {children}
      </Column>
    </>
  );
}

/** Hands a location to Google Maps or Yandex Navigation, or shares it. */
export function NavigationSheet({
  target,
  subtitle,
  summary,
  children,
  onOpenStationDetail,
  onClose,
}: NavigationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={target !== null}
      title={target?.name ?? ''}
      subtitle={subtitle}
      onClose={onClose}
    >
      {summary}
      {target && (
        <NavigationActions target={target}>
          {onOpenStationDetail && (
            <OptionRow
              label={t('route.navigation.stationDetail')}
              leading={<IconTile icon="information-circle-outline" size="sm" tone="neutral" />}
              onPress={() => {
                onClose();
                onOpenStationDetail();
              }}
            />
          )}
          {children}
        </NavigationActions>
      )}
    </Sheet>
  );
}
