import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PASSWORD_LIMITS } from '../../hooks/account/credentialSchemas';
import { useCurrentUser, useIsSessionExpired } from '../../hooks/account/useCurrentUser';
import type { SignInState } from '../../hooks/account/useSignIn';
import { sizes } from '../../theme/tokens';
import { Button } from '../Button';
import { FormTextField } from '../form/FormTextField';
import { Logo } from '../illustrations/Logo';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { SegmentedControl } from '../SegmentedControl';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { PasswordField } from './PasswordField';
import { SignInHeading } from './SignInHeading';

export function CredentialsStep({ state }: { state: SignInState }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isSessionExpired = useIsSessionExpired();
  const { form, method, errorMessage, submitCredentials, selectMethod } = state;
  const usesPassword = method === 'password';

  return (
    <Screen
      isModal
      title={t('account.signIn.title')}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            size="large"
            label={t(usesPassword ? 'common.signIn' : 'account.signIn.sendCode')}
            isLoading={state.isSubmitting}
            onPress={submitCredentials}
          />
        </>
      }
    >
      {isSessionExpired ? (
        <Notice tone="warning" message={t('account.signIn.expired')} />
      ) : (
        <SignInHeading
          symbol={<Logo size={sizes.control} />}
          title={t('account.signIn.heading')}
          message={t('account.signIn.introduction')}
        />
      )}
      <SegmentedControl
        label={t('account.signIn.method')}
        options={[
          { value: 'password', label: t('account.signIn.withPassword') },
          { value: 'code', label: t('account.signIn.withCode') },
        ]}
        value={method}
        onChange={selectMethod}
      />
      <FormTextField
        form={form}
        name="email"
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        hint={usesPassword ? undefined : t('account.signIn.codeExplanation')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...(usesPassword
          ? { nextField: 'password' }
          : { returnKeyType: 'send', onSubmitEditing: submitCredentials })}
      />
      {usesPassword && (
        <PasswordField
          form={form}
          name="password"
          label={t('account.signIn.password')}
          hint={t('account.password.hint', { limit: PASSWORD_LIMITS.minLength })}
          action={<ForgotPasswordButton onPress={() => selectMethod('code')} />}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitCredentials}
        />
      )}
      {!user && (
        <Notice tone="success" icon="person-add-outline" message={t('account.signIn.firstUse')} />
      )}
    </Screen>
  );
}
