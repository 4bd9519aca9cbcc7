import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  calculateModeAdvantage,
  hasUnreachableLeg,
  needsInitialChargeOnly,
  type PlanSet,
} from '../../domain/routePlan';
import { PLAN_MODES, type PlanMode } from '../../domain/tripInputs';
import { useSettings } from '../../hooks/data/useRecords';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme/colors';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { Row } from '../Stack';
import { ChoiceTile } from './ChoiceTile';

const MODE_ICONS: Record<PlanMode, IconName> = {
  standard: 'battery-charging',
  fastest: 'flash',
  cheapest: 'wallet',
};

const NOTE_TONES: Record<PlanMode, Tone> = {
  standard: 'neutral',
  fastest: 'success',
  cheapest: 'success',
};

/** In a narrower window or with more stops, `₺5.914+ · 9 mola` does not fit a third of the row. */
const SINGLE_LINE_LIMITS = { minWindowWidth: 390, maxStopCount: 9 };

/** The separator between a card's cost and stop count. All cards of `plans` use the same one. */
function useFigureSeparator(plans: PlanSet): string {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const fitsSingleLine =
    width >= SINGLE_LINE_LIMITS.minWindowWidth &&
    PLAN_MODES.every((mode) => plans[mode].stops.length <= SINGLE_LINE_LIMITS.maxStopCount);
  return isLargeText || fitsSingleLine ? ' · ' : '\n';
}

interface ModeCardsProps {
  plans: PlanSet;
  selectedMode: PlanMode;
  onSelect(mode: PlanMode): void;
}

function ModeCard({
  plans,
  selectedMode,
  onSelect,
  mode,
}: ModeCardsProps & { mode: PlanMode }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormat();
  const { formatCost, formatPlanCost, formatStopCount } = useRouteText();
  const { chargeToPct } = useSettings();
  const figureSeparator = useFigureSeparator(plans);
  const plan = plans[mode];
  const isIncomplete = hasUnreachableLeg(plan);

  function formatNote(): string | undefined {
    if (isIncomplete) {
      return t(
        needsInitialChargeOnly(plan)
          ? 'route.notices.nearestChargerTitle'
          : 'route.modes.outOfRange',
      );
    }
    if (mode === 'standard' && plan.stops.length > 0) {
      return t('route.modes.chargeTarget', { percent: formatPercent(chargeToPct) });
    }
    const advantage = calculateModeAdvantage(plans, mode);
    switch (advantage?.kind) {
      case 'time':
        return t('route.modes.shorter', { duration: formatDuration(advantage.savedMin) });
      case 'cost':
        return t('route.modes.cheaper', { amount: formatCost(advantage.savedTry) });
      case 'knownCost':
        return t('route.modes.knownCost');
      default:
        return undefined;
    }
  }

  const duration = formatDuration(plan.totalDurationMin);
  const figures = [formatPlanCost(plan), formatStopCount(plan)];
  const note = formatNote();
  return (
    <ChoiceTile
      title={t(`route.modes.${mode}`)}
      icon={MODE_ICONS[mode]}
      details={[duration, ...figures, ...(note ? [note] : [])]}
      isSelected={mode === selectedMode}
      onPress={() => onSelect(mode)}
    >
      <AppText variant="bodyStrong" align="center">
        {duration}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        {figures.join(figureSeparator)}
      </AppText>
      {note && (
        <AppText variant="tabLabel" tone={isIncomplete ? 'error' : NOTE_TONES[mode]} align="center">
          {note}
        </AppText>
      )}
    </ChoiceTile>
  );
}

export function ModeCards(props: ModeCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('route.modes.label')} align="stretch" canWrap>
      {PLAN_MODES.map((mode) => (
        <ModeCard key={mode} mode={mode} {...props} />
      ))}
    </Row>
  );
}
