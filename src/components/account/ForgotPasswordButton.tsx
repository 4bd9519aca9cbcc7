import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

export function ForgotPasswordButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      size="small"
      label={t('account.signIn.forgotPassword')}
      onPress={onPress}
    />
  );
}
