import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  calculateTotals,
  type ChargeTotals,
  groupSessionsByMonth,
  listMonthlySpend,
  type MonthlySpend,
} from '../../domain/chargeTotals';
import { calculateSavings, type Savings } from '../../domain/savings';
import type { TabScreenProps } from '../../navigation/types';
import type { ChargeSession } from '../../services/api/types';
import { getDateOf, getMonthOf } from '../../utils/dates';
import { useCurrentUser } from '../account/useCurrentUser';
import { useRequireSignIn } from '../account/useRequireSignIn';
import {
  useChargeSessions,
  useRecordsLoadState,
  useSettings,
  useVehicles,
} from '../data/useRecords';
import { useNowMs } from '../useNowMs';

const MONTH_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])$/;

export interface LogState {
  /** False for a guest, and until the records have been read. */
  isAvailable: boolean;
  /** Whether any month has a session. */
  hasSessions: boolean;
  month: string;
  isCurrentMonth: boolean;
  monthSessions: ChargeSession[];
  totals: ChargeTotals;
  savings: Savings | null;
  monthlySpend: MonthlySpend[];
  selectMonth(month: string): void;
  addSession(): void;
  refreshRecords(): Promise<void>;
}

export function useLog(): LogState {
  const navigation = useNavigation<TabScreenProps<'Log'>['navigation']>();
  const requestedMonth = useRoute<TabScreenProps<'Log'>['route']>().params?.month ?? '';
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const { status, refreshRecords } = useRecordsLoadState();
  const sessions = useChargeSessions();
  const vehicles = useVehicles();
  const settings = useSettings();

  const currentMonth = getMonthOf(getDateOf(useNowMs()));
  const isPastMonth = MONTH_PATTERN.test(requestedMonth) && requestedMonth < currentMonth;
  const month = isPastMonth ? requestedMonth : currentMonth;
  const sessionsByMonth = useMemo(() => groupSessionsByMonth(sessions), [sessions]);
  const monthSessions = sessionsByMonth.get(month) ?? [];
  const openSessionForm = (): void => navigation.navigate('SessionForm');

  return {
    isAvailable: status === 'ready' || sessions.length > 0,
    hasSessions: sessions.length > 0,
    month,
    isCurrentMonth: !isPastMonth,
    monthSessions,
    totals: calculateTotals(monthSessions),
    savings: calculateSavings(monthSessions, vehicles, settings),
    monthlySpend: listMonthlySpend(sessionsByMonth, month, currentMonth),
    selectMonth: (selectedMonth) => navigation.setParams({ month: selectedMonth }),
    // A driver whose session expired can still log a charge, even where sign-in is impossible.
    addSession: () => (user ? openSessionForm() : requireSignIn(openSessionForm)),
    refreshRecords,
  };
}
