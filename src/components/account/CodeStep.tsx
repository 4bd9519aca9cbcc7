import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCodeVerification } from '../../hooks/account/useCodeVerification';
import type { CompleteSignIn } from '../../hooks/account/useCompleteSignIn';
import { sizes } from '../../theme/tokens';
import { formatEmailAddress } from '../../utils/emailAddress';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Screen } from '../Screen';
import { Column } from '../Stack';
import { CodeInput } from './CodeInput';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  email: string;
  completeSignIn: CompleteSignIn;
  onChangeAddress(): void;
}

export function CodeStep({ email, completeSignIn, onChangeAddress }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const verification = useCodeVerification(email, completeSignIn);
  const { resendDelayS } = verification;
  return (
    <Screen
      isModal
      title={t('account.signIn.title')}
      footer={
        <Button
          size="large"
          label={t('common.signIn')}
          isLoading={verification.isVerifying}
          onPress={verification.submitCode}
        />
      }
    >
      <SignInHeading
        symbol={<IconTile icon="mail-unread-outline" size="lg" shape="square" />}
        title={t('account.code.heading')}
        message={t('account.code.sentTo', { email: formatEmailAddress(email) })}
      />
      <CodeInput
        label={t('account.code.label')}
        value={verification.code}
        error={verification.errorMessage}
        onChangeText={verification.changeCode}
      />
      <Column gap="xs">
        {resendDelayS > 0 ? (
          <Column justify="center" style={styles.countdown}>
            <AppText color="muted" align="center">
              {t('account.code.resendIn', { seconds: resendDelayS })}
            </AppText>
          </Column>
        ) : (
          <Button
            variant="secondary"
            label={t('account.code.resend')}
            isLoading={verification.isResending}
            onPress={verification.resendCode}
          />
        )}
        <Button variant="text" label={t('account.code.changeEmail')} onPress={onChangeAddress} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The height of the button that replaces it, so that the layout does not shift.
  countdown: { minHeight: sizes.control },
});
