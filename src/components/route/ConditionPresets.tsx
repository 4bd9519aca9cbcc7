import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CONDITION_PRESETS,
  type ConditionPreset,
  type Conditions,
  getPresetConditions,
} from '../../domain/tripInputs';
import { usePresetRange } from '../../hooks/route/usePresetRange';
import { useRouteText } from '../../hooks/route/useRouteText';
import type { TripInputsState } from '../../hooks/route/useTripInputs';
import { useFormat } from '../../hooks/useFormat';
import { queryLimits } from '../../services/api/limits';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { ChoiceTile } from './ChoiceTile';
import { Stepper } from './Stepper';

const PRESET_ICONS: Record<ConditionPreset, IconName> = {
  normal: 'partly-sunny',
  motorway: 'speedometer',
  winter: 'snow',
};
const SPEED_STEP_KMH = 5;
const TEMPERATURE_STEP_C = 5;

interface PresetTileProps {
  trip: TripInputsState;
  preset: ConditionPreset;
  onSelect(preset: ConditionPreset): void;
}

function PresetTile({ trip, preset, onSelect }: PresetTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const rangeKm = usePresetRange(trip.model?.id, getPresetConditions(trip.inputs, preset));
  const range = rangeKm === undefined ? undefined : formatDistance(Math.round(rangeKm));
  return (
    <ChoiceTile
      title={t(`route.conditions.${preset}`)}
      icon={PRESET_ICONS[preset]}
      details={range ? [t('route.conditions.range', { range })] : []}
      isSelected={trip.inputs.preset === preset}
      onPress={() => onSelect(preset)}
    >
      <AppText variant="headline" color={range ? 'heading' : 'muted'}>
        {range ?? t('route.conditions.unknownRange')}
      </AppText>
    </ChoiceTile>
  );
}

interface ConditionPresetsProps {
  trip: TripInputsState;
  /** Called when a tapped preset adds the steppers, which a small screen must scroll to. */
  onSteppersShown(): void;
}

export function ConditionPresets({ trip, onSteppersShown }: ConditionPresetsProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useFormat();
  const { formatTemperature } = useRouteText();
  const { preset, presetConditions } = trip.inputs;
  const conditions = getPresetConditions(trip.inputs, preset);
  const [isPresetTapped, setIsPresetTapped] = useState(false);

  function selectPreset(nextPreset: ConditionPreset): void {
    setIsPresetTapped(true);
    trip.updateInputs({ preset: nextPreset });
  }

  function updateConditions(changes: Partial<Conditions>): void {
    trip.updateInputs({
      presetConditions: { ...presetConditions, [preset]: { ...conditions, ...changes } },
    });
  }

  return (
    <Column gap="sm">
      <AppText variant="bodyStrong">{t('route.conditions.label')}</AppText>
      <Row role="radiogroup" aria-label={t('route.conditions.label')} align="stretch" canWrap>
        {CONDITION_PRESETS.map((option) => (
          <PresetTile key={option} trip={trip} preset={option} onSelect={selectPreset} />
        ))}
      </Row>
      {conditions && (
        <Row align="stretch" canWrap onLayout={() => isPresetTapped && onSteppersShown()}>
          <Stepper
            label={t('route.conditions.speed')}
            value={conditions.speedKmh}
            valueText={formatSpeed(conditions.speedKmh)}
            step={SPEED_STEP_KMH}
            limits={queryLimits['/route'].speedKmh}
            onChange={(speedKmh) => updateConditions({ speedKmh })}
          />
          <Stepper
            label={t('route.conditions.temperature')}
            value={conditions.temperatureC}
            valueText={formatTemperature(conditions.temperatureC)}
            step={TEMPERATURE_STEP_C}
            limits={queryLimits['/route'].temperatureC}
            onChange={(temperatureC) => updateConditions({ temperatureC })}
          />
        </Row>
      )}
    </Column>
  );
}
