import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { decodePolyline, extractUnreachableLines } from '../../domain/routeGeometry';
import type { RoutePlan } from '../../domain/routePlan';
import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFormat } from '../../hooks/useFormat';
import type { MapInsets, MapLine, MapMarker } from '../../platform/map';
import { useTheme } from '../../theme/useTheme';
import { AppMap } from '../map/AppMap';
import { LocationDot, MapPin } from '../map/MapPin';
import { StopNumber } from './StopNumber';

/** Pins would overlap on a route with more stops, so dots replace them. */
const MAX_PIN_COUNT = 6;

interface RouteMapProps {
  trip: RouteScreenState;
  plan: RoutePlan | undefined;
  selectedStationId: string | null;
  insets: Partial<MapInsets>;
  onSelectStation(stationId: string): void;
}

/** The whole route, with each unreachable leg drawn over it in red. */
function useRouteLines(plan: RoutePlan | undefined): MapLine[] {
  const { colors } = useTheme();
  return useMemo(() => {
    const route = plan ? decodePolyline(plan.polyline) : [];
    if (!plan || route.length < 2) {
      return [];
    }
    const casingColor = colors.card;
    return [
      { id: 'route', coordinates: route, color: colors.accentGraphic, casingColor },
      ...extractUnreachableLines(plan, route).map((coordinates, index) => ({
        id: `unreachable-${index}`,
        coordinates,
        color: colors.destructive,
        casingColor,
      })),
    ];
  }, [plan, colors]);
}

function useEndpointMarkers({ inputs, endpoints }: RouteScreenState): MapMarker[] {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEndpoint } = useRouteText();
  const markers: MapMarker[] = [];
  if (endpoints.from) {
    markers.push({
      id: 'origin',
      coordinate: endpoints.from,
      anchor: 'center',
      content: <LocationDot />,
      accessibilityLabel: t('route.map.origin', { name: formatEndpoint(inputs.origin) }),
    });
  }
  if (endpoints.to) {
    markers.push({
      id: 'destination',
      coordinate: endpoints.to,
      anchor: 'bottom',
      content: <MapPin color={colors.pins.destination} icon="flag" />,
      accessibilityLabel: t('route.map.destination', { name: formatEndpoint(inputs.destination) }),
    });
  }
  return markers;
}

function useStationMarkers({
  plan,
  selectedStationId,
  onSelectStation,
}: RouteMapProps): MapMarker[] {
  const { t } = useTranslation();
  const { pins } = useTheme().colors;
  const stops = plan?.stops ?? [];
  const markers = stops.map(({ stationId, name, lat, lng }, index): MapMarker => {
    const isSelected = stationId === selectedStationId;
    const isPin = isSelected || stops.length <= MAX_PIN_COUNT;
    return {
      id: stationId,
      coordinate: { lat, lng },
      anchor: isPin ? 'bottom' : 'center',
      isSelected,
      content: isPin ? (
        <MapPin color={pins.free} label={String(index + 1)} isSelected={isSelected} />
      ) : (
        <StopNumber number={index + 1} />
      ),
      accessibilityLabel: t('route.map.stop', { number: index + 1, name }),
      onPress: () => onSelectStation(stationId),
    };
  });
  const charger = plan?.nearestCharger;
  if (charger && !markers.some(({ id }) => id === charger.stationId)) {
    markers.push({
      id: charger.stationId,
      coordinate: charger,
      anchor: 'bottom',
      content: <MapPin color={pins.busy} icon="flash" />,
      accessibilityLabel: t('route.map.nearestCharger', { name: charger.name }),
      onPress: () => onSelectStation(charger.stationId),
    });
  }
  return markers;
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const { trip, plan, insets } = props;
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const lines = useRouteLines(plan);
  const endpointMarkers = useEndpointMarkers(trip);
  const stationMarkers = useStationMarkers(props);
  const { from, to } = trip.endpoints;
  return (
    <AppMap
      lines={lines}
      markers={[...endpointMarkers, ...stationMarkers]}
      // With one endpoint, the whole country says more than a street would.
      fitCoordinates={lines[0]?.coordinates ?? (from && to ? [from, to] : [])}
      insets={insets}
      accessibilitySummary={
        plan
          ? t('route.map.routeSummary', {
              distance: formatDistance(plan.distanceKm),
              count: plan.stops.length,
            })
          : t('route.map.emptySummary')
      }
    />
  );
}
