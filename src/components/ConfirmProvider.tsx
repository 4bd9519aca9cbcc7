import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmContext, type Confirm, type ConfirmOptions } from '../hooks/useConfirm';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';

const DIALOG_MAX_WIDTH = 420;

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  icon = isDestructive ? 'trash-outline' : 'alert-circle-outline',
  resolve,
}: ConfirmRequest): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => resolve(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <Card style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Column gap="sm">
            <Row justify="center">
              <IconTile icon={icon} size="xl" tone={isDestructive ? 'error' : 'warning'} />
            </Row>
            <AppText role="heading" variant="section" align="center">
              {title}
            </AppText>
            <AppText align="center">{message}</AppText>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolve(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => resolve(false)}
            />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

/** Shows the requests of `useConfirm` one at a time, in order. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        const request: ConfirmRequest = {
          ...options,
          resolve: (isConfirmed) => {
            setRequests((current) => current.filter((other) => other !== request));
            resolve(isConfirmed);
          },
        };
        Keyboard.dismiss();
        setRequests((current) => [...current, request]);
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {requests[0] && <ConfirmDialog {...requests[0]} />}
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.divider,
  },
}));
