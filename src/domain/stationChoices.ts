import type { ChargeKind, ChargeSession, StationSummary } from '../services/api/types';
import { foldText } from '../utils/foldText';
import { roundToKurus, sortSessions } from './chargeTotals';

/** A station that the session form offers, with what it suggests for the other fields. */
export interface StationChoice {
  stationId: string | null;
  name: string;
  kind: ChargeKind;
  pricesTryPerKwh: Partial<Record<ChargeKind, number | null>>;
  priceSource: 'lastPaid' | 'tariff';
}

type PricedStation = Pick<
  StationSummary,
  'id' | 'name' | 'acTryPerKwh' | 'dcTryPerKwh' | 'maxDcPowerKw'
>;

/** The stations in the driver's log, most recent first, with the last price paid for each kind. */
export function listEarlierStations(sessions: readonly ChargeSession[]): StationChoice[] {
  const choicesByName = new Map<string, StationChoice>();
  for (const { stationId, stationName, kind, amountTry, kwh } of sortSessions(sessions)) {
    const nameKey = foldText(stationName);
    if (nameKey === '') {
      continue;
    }
    const choice: StationChoice = choicesByName.get(nameKey) ?? {
      stationId,
      name: stationName,
      kind,
      pricesTryPerKwh: {},
      priceSource: 'lastPaid',
    };
    choice.pricesTryPerKwh[kind] ??= amountTry / kwh;
    choicesByName.set(nameKey, choice);
  }
  return [...choicesByName.values()];
}

export function createStationChoice(station: PricedStation): StationChoice {
  return {
    stationId: station.id,
    name: station.name,
    kind: station.maxDcPowerKw === null ? 'AC' : 'DC',
    pricesTryPerKwh: { AC: station.acTryPerKwh, DC: station.dcTryPerKwh },
    priceSource: 'tariff',
  };
}

export interface AmountSuggestion {
  amountTry: number;
  priceTryPerKwh: number;
  priceSource: StationChoice['priceSource'];
}

/** Returns null if `station` has no price for `kind`. */
export function suggestAmount(
  station: StationChoice,
  kind: ChargeKind,
  kwh: number,
): AmountSuggestion | null {
  const priceTryPerKwh = station.pricesTryPerKwh[kind] ?? null;
  if (priceTryPerKwh === null) {
    return null;
  }
  const amountTry = roundToKurus(priceTryPerKwh * kwh);
  return { amountTry, priceTryPerKwh, priceSource: station.priceSource };
}
