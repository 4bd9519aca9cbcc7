import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pair } from '../../domain/comparison';
import type { SelectedPlace } from '../../domain/places';
import type { EndpointRole } from '../../domain/tripInputs';
import { useTripComparison } from '../../hooks/catalogue/useTripComparison';
import { useTripPrices, type TripPrices } from '../../hooks/catalogue/useTripPrices';
import { hasErrorCode } from '../../services/api/errors';
import type { VehicleModel } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { PlaceSearchModal } from '../places/PlaceSearchModal';
import { QueryFallback } from '../QueryFallback';
import { SectionHeader } from '../SectionHeader';
import { SelectField } from '../SelectField';
import { EmptyState } from '../StateViews';
import { TripFigures } from './TripFigures';

interface PlaceFieldProps {
  endpointRole: EndpointRole;
  place: SelectedPlace | null;
  onSelect(place: SelectedPlace): void;
}

function PlaceField({ endpointRole, place, onSelect }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const label = t(`catalogue.trip.${endpointRole}`);
  return (
    <>
      <SelectField
        label={label}
        icon={endpointRole === 'origin' ? 'radio-button-on' : 'location'}
        valueText={place?.name ?? null}
        placeholder={t('catalogue.trip.placePlaceholder')}
        onPress={() => setIsSearchOpen(true)}
      />
      <PlaceSearchModal
        isOpen={isSearchOpen}
        title={label}
        onSelect={onSelect}
        onClose={() => setIsSearchOpen(false)}
      />
    </>
  );
}

interface TripResultProps {
  models: Pair<VehicleModel>;
  origin: SelectedPlace;
  destination: SelectedPlace;
  prices: TripPrices;
}

function TripResult({ models, origin, destination, prices }: TripResultProps): ReactElement {
  const { t } = useTranslation();
  const query = useTripComparison(models, origin, destination);
  if (query.data) {
    return <TripFigures models={models} plans={query.data} prices={prices} />;
  }
  if (hasErrorCode(query.error, 'route_not_found')) {
    return (
      <EmptyState
        isCompact
        drawing="route"
        title={t('catalogue.trip.routeNotFound')}
        message={t('catalogue.trip.routeNotFoundMessage')}
      />
    );
  }
  return <QueryFallback isCompact query={query} />;
}

export function TripComparison({ models }: { models: Pair<VehicleModel> }): ReactElement {
  const { t } = useTranslation();
  const [origin, setOrigin] = useState<SelectedPlace | null>(null);
  const [destination, setDestination] = useState<SelectedPlace | null>(null);
  const prices = useTripPrices();
  return (
    <>
      <SectionHeader title={t('catalogue.trip.title')} />
      <Card style={{ padding: spacing.md }}>
        <PlaceField endpointRole="origin" place={origin} onSelect={setOrigin} />
        <PlaceField endpointRole="destination" place={destination} onSelect={setDestination} />
      </Card>
      {origin && destination ? (
        <TripResult models={models} origin={origin} destination={destination} prices={prices} />
      ) : (
        <EmptyState
          isCompact
          drawing="route"
          title={t('catalogue.trip.emptyTitle')}
          message={t('catalogue.trip.emptyMessage')}
        />
      )}
    </>
  );
}
