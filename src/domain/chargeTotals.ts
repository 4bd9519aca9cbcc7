import type { ChargeSession } from '../services/api/types';
import { addMonthsToMonth } from '../utils/dates';

const KURUS_PER_LIRA = 100;
const WH_PER_KWH = 1000;
const CHART_MONTH_COUNT = 6;
const MONTH_LENGTH = 'YYYY-MM'.length;

export interface ChargeTotals {
  sessionCount: number;
  amountTry: number;
  energyKwh: number;
  /** Null without energy. A free charge counts as 0 TRY. */
  averageTryPerKwh: number | null;
}

export interface MonthlySpend {
  month: string;
  amountTry: number;
}

export type SessionsByMonth = ReadonlyMap<string, ChargeSession[]>;

export function roundToKurus(amountTry: number): number {
  return Math.round(amountTry * KURUS_PER_LIRA) / KURUS_PER_LIRA;
}

/** Sums in kuruş and watt-hours, because sums of binary fractions drift. */
export function calculateTotals(sessions: readonly ChargeSession[]): ChargeTotals {
  let amountKurus = 0;
  let energyWh = 0;
  for (const { amountTry, kwh } of sessions) {
    amountKurus += Math.round(amountTry * KURUS_PER_LIRA);
    energyWh += Math.round(kwh * WH_PER_KWH);
  }
  const amountTry = amountKurus / KURUS_PER_LIRA;
  const energyKwh = energyWh / WH_PER_KWH;
  const averageTryPerKwh = energyWh > 0 ? amountTry / energyKwh : null;
  return { sessionCount: sessions.length, amountTry, energyKwh, averageTryPerKwh };
}

/** Newest first. Within one day, the higher odometer reading is the later session. */
export function sortSessions(sessions: readonly ChargeSession[]): ChargeSession[] {
  return [...sessions].reverse().sort((first, second) => {
    if (first.date !== second.date) {
      return first.date < second.date ? 1 : -1;
    }
    return (second.odometerKm ?? 0) - (first.odometerKm ?? 0);
  });
}

/** Each month's sessions, newest first. A session's date is already a day in Türkiye. */
export function groupSessionsByMonth(sessions: readonly ChargeSession[]): SessionsByMonth {
  const sessionsByMonth = new Map<string, ChargeSession[]>();
  for (const session of sortSessions(sessions)) {
    const month = session.date.slice(0, MONTH_LENGTH);
    const monthSessions = sessionsByMonth.get(month) ?? [];
    monthSessions.push(session);
    sessionsByMonth.set(month, monthSessions);
  }
  return sessionsByMonth;
}

/**
 * The spend of the six months that contain `selectedMonth`, oldest first. The months are counted
 * back from `currentMonth` in blocks, so that selecting a bar does not move the chart.
 */
export function listMonthlySpend(
  sessionsByMonth: SessionsByMonth,
  selectedMonth: string,
  currentMonth: string,
): MonthlySpend[] {
  let firstMonth = addMonthsToMonth(currentMonth, 1 - CHART_MONTH_COUNT);
  while (firstMonth > selectedMonth) {
    firstMonth = addMonthsToMonth(firstMonth, -CHART_MONTH_COUNT);
  }
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = addMonthsToMonth(firstMonth, index);
    return { month, amountTry: calculateTotals(sessionsByMonth.get(month) ?? []).amountTry };
  });
}
