import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStationChoice } from '../../domain/stationChoices';
import type { SessionForm } from '../../hooks/log/sessionFormSchema';
import type { StationChoiceState } from '../../hooks/log/useStationChoice';
import { Chip, ChipRow } from '../Chip';
import { FormTextField } from '../form/FormTextField';
import { Column } from '../Stack';
import { NearbyStationSheet } from './NearbyStationSheet';

const MAX_CHIP_LABEL_LENGTH = 28;

function shortenName(name: string): string {
  return name.length > MAX_CHIP_LABEL_LENGTH ? `${name.slice(0, MAX_CHIP_LABEL_LENGTH)}…` : name;
}

interface StationFieldProps {
  form: SessionForm;
  choice: StationChoiceState;
}

/** Free text, with chips for the nearby search and the driver's earlier names. */
export function StationField({ form, choice }: StationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column gap="xs">
      <FormTextField
        isOptional
        form={form}
        name="stationName"
        nextField="kwh"
        label={t('log.station.label')}
        placeholder={t('log.station.placeholder')}
        icon="location-outline"
        autoCorrect={false}
        onChangeText={choice.clearChoice}
      />
      <ChipRow>
        <Chip
          icon="navigate-outline"
          label={t('log.station.nearby')}
          onPress={() => setIsSheetOpen(true)}
        />
        {choice.earlierStations.map((station) => (
          <Chip
            key={station.name}
            icon="time-outline"
            label={shortenName(station.name)}
            accessibilityLabel={station.name}
            onPress={() => choice.chooseStation(station)}
          />
        ))}
      </ChipRow>
      <NearbyStationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={(station) => {
          setIsSheetOpen(false);
          choice.chooseStation(createStationChoice(station));
        }}
      />
    </Column>
  );
}
