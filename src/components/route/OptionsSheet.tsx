import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_TRIP_OPTIONS, excludeOperator, type TripOptions } from '../../domain/tripInputs';
import { useSettings } from '../../hooks/data/useRecords';
import { useLargestOperators } from '../../hooks/route/useLargestOperators';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { ChargeSlider } from './ChargeSlider';

const MIN_POWER_CHOICES_KW = [null, 60, 120, 180];
const CHIP_ROW = { canWrap: true, style: { rowGap: 0 } };

interface SectionProps {
  options: TripOptions;
  onChange(options: TripOptions): void;
}

function ArrivalChargeSection({ options, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const reservePct = useSettings().arrivalReservePct;
  return (
    <Column>
      <ChargeSlider
        label={t('route.options.arrivalCharge')}
        chargePct={Math.max(options.destinationPct ?? 0, reservePct)}
        minimumPct={reservePct}
        onChange={(pct) => onChange({ ...options, destinationPct: pct > reservePct ? pct : null })}
      />
      <AppText variant="caption" color="muted">
        {t('route.options.arrivalChargeHint', { reserve: formatPercent(reservePct) })}
      </AppText>
    </Column>
  );
}

function MinPowerSection({ options, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPower } = useFormat();
  return (
    <Column gap="xs">
      <AppText variant="bodyStrong">{t('route.options.minPower')}</AppText>
      <Row {...CHIP_ROW} role="radiogroup" aria-label={t('route.options.minPower')}>
        {MIN_POWER_CHOICES_KW.map((minPowerKw) => (
          <Chip
            key={String(minPowerKw)}
            role="radio"
            label={minPowerKw === null ? t('route.options.anyPower') : formatPower(minPowerKw)}
            isSelected={minPowerKw === options.minPowerKw}
            onPress={() => onChange({ ...options, minPowerKw })}
          />
        ))}
      </Row>
    </Column>
  );
}

function OperatorSection({ options, onChange }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { excludedOperators } = options;
  // An operator keeps its chip after it is allowed again, so that the tap can be undone.
  const [initialOperators] = useState(excludedOperators);
  const operators = [...new Set([...useLargestOperators(), ...initialOperators])];

  function toggleOperator(operator: string): void {
    onChange(
      excludedOperators.includes(operator)
        ? { ...options, excludedOperators: excludedOperators.filter((other) => other !== operator) }
        : excludeOperator(options, operator),
    );
  }

  return operators.length === 0 ? null : (
    <Column gap="xs">
      <AppText variant="bodyStrong">{t('route.options.excludedOperators')}</AppText>
      <Row {...CHIP_ROW} role="group" aria-label={t('route.options.excludedOperators')}>
        {operators.map((operator) => (
          <Chip
            key={operator}
            role="checkbox"
            label={operator}
            icon={excludedOperators.includes(operator) ? 'ban' : undefined}
            isSelected={excludedOperators.includes(operator)}
            onPress={() => toggleOperator(operator)}
          />
        ))}
      </Row>
    </Column>
  );
}

function StationSection({ options, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { excludedStations } = options;
  return (
    <Column gap="xs">
      <AppText variant="bodyStrong">{t('route.options.excludedStations')}</AppText>
      {excludedStations.length === 0 && (
        <AppText variant="caption" color="muted">
          {t('route.options.noExcludedStations')}
        </AppText>
      )}
      <Row {...CHIP_ROW}>
        {excludedStations.map((station) => (
          <Chip
            key={station.stationId}
            label={station.name}
            accessibilityLabel={t('route.options.restore', { name: station.name })}
            trailingIcon="close"
            isSelected
            onPress={() =>
              onChange({
                ...options,
                excludedStations: excludedStations.filter((other) => other !== station),
              })
            }
          />
        ))}
      </Row>
    </Column>
  );
}

interface OptionsSheetProps {
  isOpen: boolean;
  appliedOptions: TripOptions;
  onApply(options: TripOptions): void;
  /** Also called before `onApply`. */
  onClose(): void;
}

export function OptionsSheet({
  isOpen,
  appliedOptions,
  onApply,
  onClose,
}: OptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draftOptions, setDraftOptions] = useState<TripOptions | null>(null);
  if (!isOpen && draftOptions) {
    setDraftOptions(null);
  }
  const options = draftOptions ?? appliedOptions;
  const sectionProps = { options, onChange: setDraftOptions };
  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={t('route.options.reset')}
        onPress={() => setDraftOptions(DEFAULT_TRIP_OPTIONS)}
      />
      <Column isFlexible>
        <Button
          label={t('route.options.apply')}
          onPress={() => {
            onClose();
            onApply(options);
          }}
        />
      </Column>
    </Row>
  );
  return (
    <Sheet isOpen={isOpen} title={t('route.options.title')} footer={footer} onClose={onClose}>
      <Column gap="lg">
        <ArrivalChargeSection {...sectionProps} />
        <MinPowerSection {...sectionProps} />
        <OperatorSection {...sectionProps} />
        <StationSection {...sectionProps} />
      </Column>
    </Sheet>
  );
}
