import type { ReactElement } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { queryLimits } from '../../services/api/limits';
import { Slider } from '../Slider';

interface ChargeSliderProps {
  label: string;
  chargePct: number;
  minimumPct?: number;
  onChange(chargePct: number): void;
}

export function ChargeSlider({
  label,
  chargePct,
  minimumPct = queryLimits['/route'].startPct.minimum,
  onChange,
}: ChargeSliderProps): ReactElement {
  const { formatPercent } = useFormat();
  return (
    <Slider
      label={label}
      value={chargePct}
      valueText={formatPercent(chargePct)}
      minimum={minimumPct}
      maximum={queryLimits['/route'].startPct.maximum}
      onChange={onChange}
    />
  );
}
