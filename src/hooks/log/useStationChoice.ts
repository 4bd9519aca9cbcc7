import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  type AmountSuggestion,
  createStationChoice,
  listEarlierStations,
  type StationChoice,
  suggestAmount,
} from '../../domain/stationChoices';
import { schemaLimits } from '../../services/api/limits';
import { foldText } from '../../utils/foldText';
import { useChargeSessions } from '../data/useRecords';
import { useStation } from '../data/useStation';
import { useFieldSchemas } from '../useFieldSchemas';
import type { SessionForm } from './sessionFormSchema';

const MAX_EARLIER_STATION_COUNT = 8;

export interface StationChoiceState {
  /** The driver's earlier stations that match the typed name, until one is chosen. */
  earlierStations: StationChoice[];
  amountSuggestion: AmountSuggestion | null;
  chooseStation(station: StationChoice): void;
  /** Typing makes the name free text again. */
  clearChoice(): void;
}

/** The station of the session form. It starts as station `initialStationId`, if there is one. */
export function useStationChoice(
  form: SessionForm,
  initialStationId: string | undefined,
): StationChoiceState {
  const fields = useFieldSchemas();
  const sessions = useChargeSessions();
  const allEarlierStations = useMemo(() => listEarlierStations(sessions), [sessions]);
  const initialStation = useStation(initialStationId).data;
  const [chosenStation, setChosenStation] = useState<StationChoice | null>(null);
  const [stationId, stationName, kind, kwhText, amountText] = useWatch({
    control: form.control,
    name: ['stationId', 'stationName', 'kind', 'kwh', 'amountTry'],
  });

  function fillFields(station: StationChoice, shouldDirty: boolean): void {
    form.setValue('stationId', station.stationId, { shouldDirty });
    form.setValue('stationName', station.name, { shouldDirty });
    form.setValue('kind', station.kind, { shouldDirty });
  }

  const initialChoice = initialStation && createStationChoice(initialStation);
  const fillInitialStation = useEffectEvent(() => {
    // A slow response must not replace what the driver has typed meanwhile.
    if (initialChoice && form.getValues('stationName') === '') {
      fillFields(initialChoice, false);
    }
  });
  useEffect(() => fillInitialStation(), [initialStation?.id]);

  const typedName = foldText(stationName);
  const station =
    chosenStation ??
    (initialChoice?.stationId === stationId ? initialChoice : undefined) ??
    allEarlierStations.find(({ name }) => foldText(name) === typedName);
  const matchingStations = allEarlierStations.filter(({ name }) =>
    foldText(name).includes(typedName),
  );
  const kwh = fields.decimal(schemaLimits.ChargeSessionInput.kwh).safeParse(kwhText);
  const canSuggest = station && kwh.success && amountText.trim() === '';

  return {
    earlierStations: chosenStation ? [] : matchingStations.slice(0, MAX_EARLIER_STATION_COUNT),
    amountSuggestion: canSuggest ? suggestAmount(station, kind, kwh.data) : null,
    chooseStation(choice) {
      setChosenStation(choice);
      fillFields(choice, true);
    },
    clearChoice() {
      setChosenStation(null);
      form.setValue('stationId', null);
    },
  };
}
