import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { translateErrorCode, translateFieldErrorCode } from '../../hooks/data/useErrorMessage';
import { useMutationDescription } from '../../hooks/sync/useMutationDescription';
import { useRejectedEntryActions } from '../../hooks/sync/useRejectedEntryActions';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { isDeletion } from '../../services/records/mutations';
import type { RejectedEntry } from '../../services/sync/classifyEntries';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, InsetPanel } from '../Card';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { EditHeading } from './EditHeading';

const MAX_INLINE_TEXT_LENGTH = 24;

interface ValueRowProps {
  label: string;
  text: string;
  error: string | undefined;
}

/** `text` is beside `label`, or below it at large text sizes and above `MAX_INLINE_TEXT_LENGTH`. */
function ValueRow({ label, text, error }: ValueRowProps): ReactElement {
  const isStacked = useIsLargeText() || text.length > MAX_INLINE_TEXT_LENGTH;
  return (
    <Column accessible gap="xxs">
      {isStacked ? (
        <Column>
          <AppText color="muted">{label}</AppText>
          <AppText variant="bodyStrong">{text}</AppText>
        </Column>
      ) : (
        <Row align="flex-start" gap="lg">
          <AppText color="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" align="right" style={styles.flexible}>
            {text}
          </AppText>
        </Row>
      )}
      {error ? (
        <AppText variant="captionStrong" color="error" align={isStacked ? undefined : 'right'}>
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

export function RejectedEditCard({ entry }: { entry: RejectedEntry }): ReactElement {
  const { t } = useTranslation();
  const { mutation, rejection, dependants } = entry;
  const values = useMutationDescription()(mutation);
  const { correctEdit, resendEdit, discardEdit } = useRejectedEntryActions(entry);
  const fieldMessages = new Map(
    rejection.fieldErrors.map(({ field, code }) => [field, translateFieldErrorCode(t, code)]),
  );
  const isVehicleDeleted = rejection.fieldErrors.some(
    ({ field, code }) => field === 'vehicleId' && code === 'not_found',
  );
  // An error whose field has no row becomes the reason.
  const unlistedError = [...fieldMessages].find(
    ([name]) => !values.some(({ field }) => field === name),
  );
  const reason = isVehicleDeleted
    ? t('sync.vehicleDeleted')
    : (unlistedError?.[1] ?? translateErrorCode(t, rejection.code));

  return (
    <Card>
      <EditHeading mutation={mutation} subtitle={reason} tone="error" />
      <InsetPanel>
        {values.map(({ field, label, text }) => (
          <ValueRow key={field} label={label} text={text} error={fieldMessages.get(field)} />
        ))}
      </InsetPanel>
      {dependants.length > 0 && (
        <Notice message={t('sync.dependants', { count: dependants.length })} />
      )}
      <Row>
        <Button
          size="small"
          variant="secondary"
          label={t('sync.discard.action')}
          onPress={() => void discardEdit()}
          style={styles.flexible}
        />
        <Button
          size="small"
          label={t(isDeletion(mutation) ? 'common.retry' : 'sync.correct')}
          onPress={isDeletion(mutation) ? () => void resendEdit() : correctEdit}
          style={styles.flexible}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '55%' }, flexible: { flex: 1 } });
