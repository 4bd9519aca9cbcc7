import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describePlace, getPlaceKey, type SelectedPlace } from '../../domain/places';
import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import type { PlaceSuggestions } from '../../hooks/places/usePlaceSuggestions';
import { useRecentPlaces } from '../../hooks/places/useRecentPlaces';
import type { Schemas } from '../../services/api/types';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { OptionRow } from '../OptionRow';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';
import { EmptyState, ErrorState, OfflineState } from '../StateViews';

const SKELETON_WIDTHS = ['45%', '60%', '35%', '50%'] as const;
const KIND_ICONS: Record<Schemas['Place']['kind'], IconName> = {
  city: 'business-outline',
  province: 'map-outline',
  town: 'business-outline',
  district: 'map-outline',
  airport: 'airplane-outline',
  neighbourhood: 'home-outline',
  village: 'home-outline',
  street: 'trail-sign-outline',
  pointOfInterest: 'location-outline',
};

interface PlaceRowProps {
  place: SelectedPlace;
  icon: IconName;
  onSelect(place: SelectedPlace): void;
}

function PlaceRow({ place, icon, onSelect }: PlaceRowProps): ReactElement {
  return (
    <OptionRow
      label={place.name}
      description={describePlace(place)}
      leading={<IconTile icon={icon} tone="neutral" />}
      onPress={() => onSelect(place)}
    />
  );
}

function RecentPlaceList({ onSelect }: Pick<PlaceRowProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const { recentPlaces, clearRecentPlaces } = useRecentPlaces();
  if (recentPlaces.length === 0) {
    return (
      <EmptyState
        drawing="search"
        title={t('route.placeSearch.promptTitle')}
        message={t('route.placeSearch.promptMessage')}
      />
    );
  }
  return (
    <>
      <Row
        justify="space-between"
        canWrap
        style={{ paddingLeft: spacing.md, paddingRight: spacing.xs }}
      >
        <AppText role="heading" variant="captionStrong" color="muted">
          {t('route.placeSearch.recent')}
        </AppText>
        <Button
          variant="text"
          size="small"
          label={t('common.clear')}
          accessibilityLabel={t('route.placeSearch.clearRecent')}
          onPress={clearRecentPlaces}
        />
      </Row>
      {recentPlaces.map((place) => (
        <PlaceRow key={getPlaceKey(place)} place={place} icon="time-outline" onSelect={onSelect} />
      ))}
    </>
  );
}

function PlaceSkeletons(): ReactElement {
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map((width) => (
        <Row key={width} gap="md" style={{ paddingHorizontal: spacing.md, paddingTop: spacing.sm }}>
          <Skeleton width={sizes.chip} height={sizes.chip} />
          <Column isFlexible gap="sm">
            <Skeleton width={width} />
            <Skeleton width="75%" height={spacing.sm} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

interface PlaceResultsProps {
  text: string;
  suggestions: PlaceSuggestions;
  onSelect(place: SelectedPlace): void;
}

export function PlaceResults({ text, suggestions, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  switch (suggestions.status) {
    case 'idle':
      return <RecentPlaceList onSelect={onSelect} />;
    case 'loading':
      return <PlaceSkeletons />;
    case 'offline':
      return <OfflineState onRetry={suggestions.retry} />;
    case 'error':
      return (
        <ErrorState message={getErrorMessage(suggestions.error)} onRetry={suggestions.retry} />
      );
    case 'ready':
      return suggestions.places.length === 0 ? (
        <EmptyState
          drawing="search"
          title={t('route.placeSearch.emptyTitle')}
          message={t('route.placeSearch.emptyMessage', { query: text.trim() })}
        />
      ) : (
        <>
          {suggestions.places.map((place) => (
            <PlaceRow
              key={getPlaceKey(place)}
              place={place}
              icon={KIND_ICONS[place.kind]}
              onSelect={onSelect}
            />
          ))}
        </>
      );
  }
}
