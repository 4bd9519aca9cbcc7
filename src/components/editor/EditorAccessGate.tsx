import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Screen } from '../Screen';
import { EmptyState } from '../StateViews';

/** A deep link can open an editor screen for anyone. The server checks each write regardless. */
export function EditorAccessGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (user?.isEditor) {
    return children;
  }
  return (
    <Screen title={t('editor.title')}>
      <EmptyState
        drawing="account"
        title={t('editor.forbiddenTitle')}
        message={t('editor.forbiddenMessage')}
        action={
          user
            ? undefined
            : { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }
        }
      />
    </Screen>
  );
}
