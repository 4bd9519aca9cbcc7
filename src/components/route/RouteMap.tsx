import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { decodePolyline, extractUnreachableLines } from '../../domain/routeGeometry';
import type { RoutePlan } from '../../domain/routePlan';
import { useRouteText } from '../../hooks/route/useRouteText';
import type { TripDescription } from '../../hooks/route/useRouteView';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import type { MapInsets, MapLine } from '../../platform/map';
import { useTheme } from '../../theme/useTheme';
import { AppMap } from '../map/AppMap';
import type { Pin } from '../map/usePinMarkers';

/** With more stops, or in a compact window, full-size pins would hide the route line. */
const MAX_FULL_SIZE_PIN_COUNT = 6;
/** With more stops, their leader lines would cross on a map of the whole route. */
const MAX_REQUIRED_PIN_COUNT = 15;

interface RouteMapProps {
  trip: TripDescription;
  plan: RoutePlan | undefined;
  selectedStationId: string | null;
  insets: Partial<MapInsets>;
  /** Hides the pins, which the panel's edge would cut. */
  isCovered: boolean;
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

function useDestinationPins({ inputs, endpoints }: TripDescription, isCrowded: boolean): Pin[] {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEndpoint } = useRouteText();
  if (!endpoints.to) {
    return [];
  }
  return [
    {
      id: 'destination',
      coordinate: endpoints.to,
      color: colors.pins.destination,
      icon: 'flag',
      isCompact: isCrowded,
      accessibilityLabel: t('route.map.destination', { name: formatEndpoint(inputs.destination) }),
    },
  ];
}

function useStationPins(
  { plan, selectedStationId, onSelectStation }: RouteMapProps,
  isCrowded: boolean,
): Pin[] {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stops = plan?.stops ?? [];
  const pins = stops.map(({ stationId, name, lat, lng }, index): Pin => ({
    id: stationId,
    coordinate: { lat, lng },
    color: colors.pins.free,
    label: String(index + 1),
    isSelected: stationId === selectedStationId,
    isCompact: isCrowded && stationId !== selectedStationId,
    isOptional: stops.length > MAX_REQUIRED_PIN_COUNT && stationId !== selectedStationId,
    accessibilityLabel: t('route.map.stop', { number: index + 1, name }),
    onPress: () => onSelectStation(stationId),
  }));
  const charger = plan?.nearestCharger;
  if (charger && !pins.some(({ id }) => id === charger.stationId)) {
    pins.push({
      id: charger.stationId,
      coordinate: charger,
      color: colors.pins.busy,
      icon: 'flash',
      accessibilityLabel: t('route.map.nearestCharger', { name: charger.name }),
      onPress: () => onSelectStation(charger.stationId),
    });
  }
  return pins;
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const { trip, plan, insets, isCovered } = props;
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { formatEndpoint } = useRouteText();
  const lines = useRouteLines(plan);
  const isCrowded = useIsCompactWindow() || (plan?.stops.length ?? 0) > MAX_FULL_SIZE_PIN_COUNT;
  const destinationPins = useDestinationPins(trip, isCrowded);
  const stationPins = useStationPins(props, isCrowded);
  const { from, to } = trip.endpoints;
  const originLabel = t('route.map.origin', { name: formatEndpoint(trip.inputs.origin) });
  return (
    <AppMap
      lines={lines}
      pins={isCovered ? [] : [...destinationPins, ...stationPins]}
      location={from && { coordinate: from, accessibilityLabel: originLabel }}
      // With one endpoint, the map shows Türkiye instead of a single street.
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
