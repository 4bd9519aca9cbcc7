import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { MonthSelector } from '../components/log/MonthSelector';
import { SessionList } from '../components/log/SessionList';
import { RecordsPlaceholder } from '../components/sync/RecordsPlaceholder';
import { TabScreen } from '../components/TabScreen';
import { useExportSessions } from '../hooks/log/useExportSessions';
import { useLog } from '../hooks/log/useLog';

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const log = useLog();
  const exportSessions = useExportSessions();

  return (
    <TabScreen
      title={t('log.title')}
      isScrollable={!log.isAvailable}
      headerActions={
        <>
          {log.hasSessions && (
            <IconButton
              icon="share-outline"
              label={t('log.export.action')}
              onPress={exportSessions}
            />
          )}
          <IconButton icon="add" variant="primary" label={t('log.add')} onPress={log.addSession} />
        </>
      }
      headerContent={
        log.isAvailable && (
          <MonthSelector
            month={log.month}
            isLastMonth={log.isCurrentMonth}
            onChange={log.selectMonth}
          />
        )
      }
    >
      {log.isAvailable ? (
        <SessionList log={log} />
      ) : (
        <RecordsPlaceholder
          guestState={{
            drawing: 'log',
            title: t('log.guestTitle'),
            message: t('log.guestMessage'),
          }}
        />
      )}
    </TabScreen>
  );
}
