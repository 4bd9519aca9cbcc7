import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listHealthEntries } from '../../domain/batteryHealth';
import { useBatteryHealthEntries } from '../../hooks/data/useRecords';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../SectionHeader';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { Column } from '../Stack';
import { HealthSummary } from './HealthSummary';

export function HealthSection({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = listHealthEntries(useBatteryHealthEntries(), vehicleId);
  const addEntry = (): void => navigation.navigate('BatteryHealthForm', { vehicleId });

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('car.health.title')}
        action={<IconButton icon="add" label={t('car.health.add')} onPress={addEntry} />}
      />
      {entries.length > 0 ? (
        <Card>
          <HealthSummary entries={entries} />
          <Button
            variant="tinted"
            size="small"
            label={t('car.health.showEntries', { entryCount: entries.length })}
            onPress={() => navigation.navigate('BatteryHealth', { vehicleId })}
          />
        </Card>
      ) : (
        <SettingsGroup>
          <SettingsRow
            icon="pulse-outline"
            tone="info"
            title={t('car.health.emptyTitle')}
            subtitle={t('car.health.emptyMessage')}
            onPress={addEntry}
          />
        </SettingsGroup>
      )}
    </Column>
  );
}
