import { useTranslation } from 'react-i18next';

import { getVehicleName } from '../../domain/vehicleName';
import type { sync } from '../../i18n/locales/tr/sync';
import type { Settings } from '../../services/api/types';
import type { Mutation } from '../../services/records/mutations';
import { formatModelName } from '../../utils/vehicleModel';
import { useVehicles } from '../data/useRecords';
import { useFormat } from '../useFormat';

const MAX_DECIMALS = 3;

/** Named as the API names them, so that a server's field error finds its value. */
type FieldName = keyof typeof sync.fields;
type FieldTexts = Partial<Record<FieldName, string | null>>;

export interface DescribedValue {
  field: string;
  label: string;
  text: string;
}

function formatOptional<Value>(
  value: Value | null | undefined,
  format: (value: Value) => string,
): string | null {
  return value === null || value === undefined ? null : format(value);
}

/** Returns a function that lists the values of an edit as the driver entered them. */
export function useMutationDescription(): (mutation: Mutation) => DescribedValue[] {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const { formatDate, formatDistance, formatEnergy, formatMoney, formatNumber, formatPercent } =
    useFormat();
  const formatDecimal = (value: number): string => formatNumber(value, MAX_DECIMALS);

  function findVehicleName(vehicleId: string): string | null {
    return formatOptional(
      vehicles.find(({ id }) => id === vehicleId),
      getVehicleName,
    );
  }

  function describeSettings(changes: Partial<Settings>): FieldTexts {
    return {
      petrolPriceTryPerL: formatOptional(changes.petrolPriceTryPerL, formatMoney),
      petrolLPer100Km: formatOptional(changes.petrolLPer100Km, formatDecimal),
      rangeFactor: formatOptional(changes.rangeFactor, formatDecimal),
      arrivalReservePct: formatOptional(changes.arrivalReservePct, formatPercent),
      chargeToPct: formatOptional(changes.chargeToPct, formatPercent),
      language: formatOptional(changes.language, (language) => t(`sync.languages.${language}`)),
    };
  }

  function describeFields(mutation: Mutation): FieldTexts {
    if (mutation.resource === 'settings') {
      return describeSettings(mutation.changes);
    }
    const { resource, record } = mutation;
    switch (resource) {
      case 'vehicles':
        return { modelId: formatModelName(record.model), nickname: record.nickname };
      case 'chargeSessions':
        return {
          date: formatDate(record.date),
          stationName: record.stationName,
          kwh: formatEnergy(record.kwh, MAX_DECIMALS),
          amountTry: formatMoney(record.amountTry),
          kind: record.kind,
          odometerKm: formatOptional(record.odometerKm, formatDistance),
          vehicleId: findVehicleName(record.vehicleId),
        };
      case 'batteryHealthEntries':
        return {
          date: formatDate(record.date),
          sohPct: formatPercent(record.sohPct, MAX_DECIMALS),
          odometerKm: formatDistance(record.odometerKm),
          vehicleId: findVehicleName(record.vehicleId),
        };
      case 'reminders':
        return {
          title: record.title,
          dueDate: formatOptional(record.dueDate, formatDate),
          dueKm: formatOptional(record.dueKm, formatDistance),
          note: record.note,
          vehicleId: findVehicleName(record.vehicleId),
        };
    }
  }

  return (mutation) =>
    Object.entries(describeFields(mutation)).flatMap(([field, text]) =>
      text ? [{ field, label: t(`sync.fields.${field as FieldName}`), text }] : [],
    );
}
