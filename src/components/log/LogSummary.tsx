import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogState } from '../../hooks/log/useLog';
import { useFormat } from '../../hooks/useFormat';
import { AdSlot } from '../AdSlot';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { Column } from '../Stack';
import { EmptyState } from '../StateViews';
import { SyncStatusNotice } from '../sync/SyncStatusNotice';
import { PetrolPriceCard } from './PetrolPriceCard';
import { SavingsCard } from './SavingsCard';
import { SpendChart } from './SpendChart';
import { TotalsCard } from './TotalsCard';

/** Everything above the month's sessions. */
export function LogSummary({ log }: { log: LogState }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { hasSessions, month, totals, savings } = log;
  return (
    <Column gap="md">
      <SyncStatusNotice />
      {totals.sessionCount > 0 ? (
        <TotalsCard totals={totals} />
      ) : (
        <Card>
          <EmptyState
            isCompact
            drawing="log"
            title={t('log.emptyTitle')}
            message={
              hasSessions
                ? t('log.emptyMonthMessage', { month: formatMonth(month) })
                : t('log.emptyMessage')
            }
            action={
              hasSessions
                ? undefined
                : { label: t('log.firstCharge'), icon: 'add', onPress: log.addSession }
            }
          />
        </Card>
      )}
      {savings ? <SavingsCard savings={savings} /> : <PetrolPriceCard />}
      {hasSessions && (
        <SpendChart
          monthlySpend={log.monthlySpend}
          selectedMonth={month}
          onSelectMonth={log.selectMonth}
        />
      )}
      <AdSlot />
      {totals.sessionCount > 0 && (
        <SectionHeader
          title={t('log.sessions')}
          action={<Badge label={t('log.sessionCount', { count: totals.sessionCount })} />}
        />
      )}
    </Column>
  );
}
