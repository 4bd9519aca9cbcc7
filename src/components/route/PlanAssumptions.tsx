import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoutePlan } from '../../domain/routePlan';
import { useSettings } from '../../hooks/data/useRecords';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { InsetPanel } from '../Card';
import { FirstLineIcon } from '../FirstLineIcon';
import type { IconName } from '../Icon';
import { Column, Row } from '../Stack';

function AssumptionRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <FirstLineIcon name={icon} size="sm" color="muted" textVariant="caption" />
      <Column isFlexible>
        <AppText variant="caption">{text}</AppText>
      </Column>
    </Row>
  );
}

export function PlanAssumptions({ plan }: { plan: RoutePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber, formatPercent, formatSpeed } = useFormat();
  const { formatTemperature } = useRouteText();
  const { arrivalReservePct } = useSettings();
  const { usableRangeKm, wltpCombinedKm, rangeFactor, speedKmh, temperatureC } = plan.assumption;
  const usable = formatDistance(usableRangeKm);
  const rangeText =
    speedKmh === null || temperatureC === null
      ? t('route.assumptions.flat', {
          usable,
          wltp: formatDistance(wltpCombinedKm),
          factor: formatNumber(rangeFactor, 2),
        })
      : t('route.assumptions.physical', {
          usable,
          speed: formatSpeed(speedKmh),
          temperature: formatTemperature(temperatureC),
        });
  return (
    <InsetPanel>
      <AppText role="heading" variant="bodyStrong">
        {t('route.assumptions.title')}
      </AppText>
      <AssumptionRow icon="speedometer-outline" text={rangeText} />
      <AssumptionRow
        icon="battery-half-outline"
        text={t('route.assumptions.reserve', { reserve: formatPercent(arrivalReservePct) })}
      />
      {!plan.assumption.hasElevation && (
        <AssumptionRow icon="trending-up-outline" text={t('route.assumptions.noElevation')} />
      )}
      <AssumptionRow icon="wallet-outline" text={t('route.assumptions.cost')} />
      {plan.costTry === null && (
        <AssumptionRow icon="help-circle-outline" text={t('route.assumptions.unknownCost')} />
      )}
    </InsetPanel>
  );
}
