import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ForgotPasswordButton } from '../components/account/ForgotPasswordButton';
import { PasswordField } from '../components/account/PasswordField';
import { FormScreen } from '../components/FormScreen';
import { Notice } from '../components/Notice';
import { PASSWORD_LIMITS } from '../hooks/account/credentialSchemas';
import { useSetPassword } from '../hooks/account/useSetPassword';
import type { StackScreenProps } from '../navigation/types';

export function SetPasswordScreen({ navigation }: StackScreenProps<'SetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { form, hasPassword, needsCurrentPassword, errorMessage, submitPassword } =
    useSetPassword();
  return (
    <FormScreen
      title={t(hasPassword ? 'account.password.changeTitle' : 'account.password.setTitle')}
      isDirty={form.formState.isDirty}
      errorMessage={errorMessage}
      onSubmit={submitPassword}
    >
      {needsCurrentPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          nextField="password"
          label={t('account.password.current')}
          action={<ForgotPasswordButton onPress={() => navigation.navigate('SignIn')} />}
          autoComplete="current-password"
        />
      )}
      <PasswordField
        form={form}
        name="password"
        label={t('account.password.new')}
        hint={t('account.password.hint', { limit: PASSWORD_LIMITS.minLength })}
        autoComplete="new-password"
      />
      <Notice icon="phone-portrait-outline" message={t('account.password.otherPhones')} />
    </FormScreen>
  );
}
