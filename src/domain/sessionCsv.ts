import { unparse } from 'papaparse';

import type { ChargeSession, Vehicle } from '../services/api/types';
import { formatTurkeyTime } from '../utils/dates';
import { sortSessions } from './chargeTotals';
import { getVehicleName } from './vehicleName';

const SESSION_CSV_COLUMNS = [
  'date',
  'vehicle',
  'station',
  'kind',
  'kwh',
  'amount',
  'odometer',
] as const;

export type SessionCsvColumn = (typeof SESSION_CSV_COLUMNS)[number];

// Without it, Excel reads the file as Windows-1254 and garbles Turkish letters.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses a formula after spaces and one that spans lines.
const FORMULA_PREFIX = /^([\t\r]|\s*[=+\-@])/;

function formatDecimal(value: number | null): string {
  return String(value ?? '').replace('.', ',');
}

/** The log as Turkish Excel reads it: semicolons, decimal commas and `31.12.2026`. */
export function createSessionCsv(
  sessions: readonly ChargeSession[],
  vehicles: readonly Vehicle[],
  getHeader: (column: SessionCsvColumn) => string,
): string {
  const vehicleNames = new Map(vehicles.map((vehicle) => [vehicle.id, getVehicleName(vehicle)]));
  const rows = sortSessions(sessions).map((session) => {
    const cells: Record<SessionCsvColumn, string> = {
      date: formatTurkeyTime(session.date, 'DD.MM.YYYY', 'tr'),
      vehicle: vehicleNames.get(session.vehicleId) ?? '',
      station: session.stationName,
      kind: session.kind,
      kwh: formatDecimal(session.kwh),
      amount: formatDecimal(session.amountTry),
      odometer: formatDecimal(session.odometerKm),
    };
    return SESSION_CSV_COLUMNS.map((column) => cells[column]);
  });
  const text = unparse([SESSION_CSV_COLUMNS.map(getHeader), ...rows], {
    delimiter: ';',
    newline: '\r\n',
    escapeFormulae: FORMULA_PREFIX,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
