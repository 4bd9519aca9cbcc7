import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { DrivingSettingsForm, TripSetting } from '../../hooks/settings/useDrivingSettingsForm';
import { schemaLimits } from '../../services/api/limits';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { Slider } from '../Slider';
import { Column } from '../Stack';

interface TripSettingSliderProps {
  form: DrivingSettingsForm;
  name: TripSetting;
  label: string;
  hint: string;
  /** Slider steps per unit of the value. The slider counts steps, since its floats are inexact. */
  stepsPerUnit?: number;
  formatValue(value: number): string;
}

export function TripSettingSlider({
  form,
  name,
  label,
  hint,
  stepsPerUnit = 1,
  formatValue,
}: TripSettingSliderProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { minimum, maximum } = schemaLimits.Settings[name];
  return (
    <Column gap="xxs">
      <Slider
        label={label}
        value={Math.round(field.value * stepsPerUnit)}
        valueText={formatValue(field.value)}
        minimum={minimum * stepsPerUnit}
        maximum={maximum * stepsPerUnit}
        onChange={(stepCount) => field.onChange(Math.round(stepCount) / stepsPerUnit)}
      />
      {fieldState.error?.message ? (
        <Notice tone="error" message={fieldState.error.message} />
      ) : (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
