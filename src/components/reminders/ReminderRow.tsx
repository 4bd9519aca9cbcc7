import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReminderAssessment, ReminderStatus } from '../../domain/reminders';
import { useIsInCalendar } from '../../hooks/reminders/useReminderCalendar';
import { useReminderText } from '../../hooks/reminders/useReminderText';
import type { Tone } from '../../theme/colors';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

const STATUS_BADGES: Record<ReminderStatus, { tone: Tone; icon: IconName }> = {
  due: { tone: 'error', icon: 'alert-circle' },
  dueSoon: { tone: 'warning', icon: 'time' },
  upcoming: { tone: 'neutral', icon: 'time-outline' },
  done: { tone: 'success', icon: 'checkmark' },
};

interface ReminderRowProps {
  assessment: ReminderAssessment;
  onToggle(): void;
}

export function ReminderRow({ assessment, onToggle }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reminderId, vehicleId, title, note } = assessment.reminder;
  const { schedule, repeat, badge } = useReminderText(assessment);
  const calendarWarning = useIsInCalendar(reminderId) === false && t('reminders.calendar.missing');
  const isDone = assessment.status === 'done';

  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={t('reminders.markDone', { title })}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size="xl"
          color={isDone ? 'accentGraphic' : 'outline'}
        />
      </Touchable>
      <Touchable
        label={[title, badge, schedule, repeat, note, calendarWarning].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ReminderForm', { vehicleId, reminderId })}
        style={styles.details}
      >
        <Column isFlexible gap="xxs">
          <AppText variant="bodyStrong" color={isDone ? 'muted' : 'heading'}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {repeat ? `${schedule}\n${repeat}` : schedule}
          </AppText>
          {note ? (
            <AppText variant="caption" numberOfLines={2}>
              {note}
            </AppText>
          ) : null}
          <Row canWrap gap="xs" style={styles.badges}>
            {badge && <Badge label={badge} {...STATUS_BADGES[assessment.status]} />}
            {calendarWarning && <Badge icon="calendar-outline" label={calendarWarning} />}
          </Row>
        </Column>
        <Icon name="chevron-forward" size="sm" color="muted" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
  checkbox: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  badges: { marginTop: spacing.xxs },
});
