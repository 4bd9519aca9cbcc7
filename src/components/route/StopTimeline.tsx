import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDestinationReachable, type RouteLeg, type RoutePlan } from '../../domain/routePlan';
import type { EndpointRole, TripInputs } from '../../domain/tripInputs';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { StopCard } from './StopCard';
import { TimelineRow } from './TimelineRow';

/** `originGapKm` and `destinationGapKm` are shown only above this value. */
const MAX_HIDDEN_GAP_KM = 1;

interface StopTimelineProps {
  plan: RoutePlan;
  inputs: TripInputs;
  onSelectStop(stationId: string): void;
  onOpenStationDetail(stationId: string): void;
}

function selectRail(leg: RouteLeg | undefined): 'reachable' | 'unreachable' {
  return leg?.isReachable === false ? 'unreachable' : 'reachable';
}

function StationLink({
  label,
  isError,
  onPress,
}: {
  label: string;
  isError?: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const color = isError ? 'error' : 'accent';
  return (
    <Touchable role="link" label={label} onPress={onPress} style={styles.link}>
      <AppText variant="captionStrong" color={color} style={styles.shrinkingText}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size="xs" color={color} />
    </Touchable>
  );
}

function LegDetails({
  leg,
  onOpenStationDetail,
}: { leg: RouteLeg } & Pick<StopTimelineProps, 'onOpenStationDetail'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const distance = useFormat().formatDistance(leg.toKm - leg.fromKm);
  if (leg.isReachable) {
    return (
      <Row gap="xs" style={styles.leg}>
        <Icon name="car-outline" size="sm" color="muted" />
        <AppText variant="captionStrong" color="muted">
          {distance}
        </AppText>
      </Row>
    );
  }
  return (
    <Column gap="xxs" style={[styles.leg, styles.unreachableLeg]}>
      <AppText variant="bodyStrong" tone="error">
        {t('route.timeline.unreachable')}
      </AppText>
      <AppText variant="caption" tone="error">
        {t('route.timeline.unreachableDistance', { distance })}
      </AppText>
      {leg.faultyStations.length > 0 && (
        <AppText variant="caption" tone="error">
          {t('route.timeline.faultyStations')}
        </AppText>
      )}
      {leg.faultyStations.map(({ stationId, name }) => (
        <StationLink
          key={stationId}
          label={name}
          isError
          onPress={() => onOpenStationDetail(stationId)}
        />
      ))}
    </Column>
  );
}

function GapNote({ role, gapKm }: { role: EndpointRole; gapKm: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return gapKm > MAX_HIDDEN_GAP_KM ? (
    <AppText variant="caption" tone="warning">
      {t(`route.timeline.${role}Gap`, { distance: formatDistance(gapKm) })}
    </AppText>
  ) : null;
}

export function StopTimeline({
  plan,
  inputs,
  onSelectStop,
  onOpenStationDetail,
}: StopTimelineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPercent } = useFormat();
  const { formatEndpoint } = useRouteText();
  const charger = plan.destinationCharger;
  return (
    <Column gap="md">
      <SectionHeader title={t('route.timeline.title')} />
      <Column>
        <TimelineRow node="ellipse" rail={selectRail(plan.legs[0])}>
          <AppText variant="headline">{formatEndpoint(inputs.origin)}</AppText>
          <AppText color="muted">
            {t('route.timeline.departure', { percent: formatPercent(inputs.startPct) })}
          </AppText>
          <GapNote role="origin" gapKm={plan.originGapKm} />
        </TimelineRow>
        {plan.legs.map((leg, index) => {
          const stop = plan.stops[index];
          return (
            <Fragment key={stop?.stationId ?? 'destination'}>
              <TimelineRow rail={selectRail(leg)}>
                <LegDetails leg={leg} onOpenStationDetail={onOpenStationDetail} />
              </TimelineRow>
              {stop && (
                <TimelineRow node={index + 1} rail={selectRail(plan.legs[index + 1])}>
                  <StopCard
                    stop={stop}
                    number={index + 1}
                    onPress={() => onSelectStop(stop.stationId)}
                  />
                </TimelineRow>
              )}
            </Fragment>
          );
        })}
        <TimelineRow node="flag" rail="none">
          <AppText variant="headline">{formatEndpoint(inputs.destination)}</AppText>
          <AppText color={isDestinationReachable(plan) ? 'muted' : 'error'}>
            {plan.arrivePct > 0
              ? t('route.timeline.arrival', { percent: formatPercent(plan.arrivePct) })
              : t('route.timeline.arrivalUnreachable')}
          </AppText>
          <GapNote role="destination" gapKm={plan.destinationGapKm} />
          {charger ? (
            <StationLink
              label={t('route.timeline.destinationCharger', {
                name: charger.name,
                distance: formatDistance(charger.distanceKm),
              })}
              onPress={() => onOpenStationDetail(charger.stationId)}
            />
          ) : (
            <AppText variant="caption" tone="warning">
              {t('route.timeline.noDestinationCharger')}
            </AppText>
          )}
        </TimelineRow>
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  leg: { marginVertical: spacing.md },
  unreachableLeg: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tones.error.background,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  shrinkingText: { flexShrink: 1 },
}));
