import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rankReminders } from '../../domain/reminders';
import { useVehicleProgress } from '../../hooks/car/useVehicleProgress';
import { useReminders } from '../../hooks/data/useRecords';
import { useToggleReminder } from '../../hooks/reminders/useToggleReminder';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../SectionHeader';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { Column } from '../Stack';
import { ReminderRow } from './ReminderRow';

export function ReminderSection({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useVehicleProgress(vehicleId);
  const toggleReminder = useToggleReminder(progress);
  const [isDoneShown, setIsDoneShown] = useState(false);
  const reminders = useReminders().filter((reminder) => reminder.vehicleId === vehicleId);
  const doneCount = reminders.filter(({ state }) => state === 'done').length;
  const assessments = rankReminders(reminders, progress).filter(
    ({ status }) => isDoneShown || status !== 'done',
  );
  const addReminder = (): void => navigation.navigate('ReminderForm', { vehicleId });

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('reminders.title')}
        action={<IconButton icon="add" label={t('reminders.add')} onPress={addReminder} />}
      />
      <SettingsGroup>
        {assessments.map((assessment) => (
          <ReminderRow
            key={assessment.reminder.id}
            assessment={assessment}
            onToggle={() => void toggleReminder(assessment.reminder)}
          />
        ))}
        {assessments.length === 0 && (
          <SettingsRow
            icon="notifications-outline"
            tone="success"
            title={t('reminders.emptyTitle')}
            subtitle={t('reminders.emptyMessage')}
            onPress={addReminder}
          />
        )}
      </SettingsGroup>
      {doneCount > 0 && (
        <Button
          variant="text"
          size="small"
          icon={isDoneShown ? 'chevron-up' : 'chevron-down'}
          label={isDoneShown ? t('reminders.hideDone') : t('reminders.showDone', { doneCount })}
          onPress={() => setIsDoneShown(!isDoneShown)}
        />
      )}
    </Column>
  );
}
