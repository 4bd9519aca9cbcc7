import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn';
import { formatEmailAddress } from '../../utils/emailAddress';
import { Button } from '../Button';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { Column } from '../Stack';

/** The account rows of My Car. It renders nothing for a guest. */
export function AccountSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const { signOut, deleteAccount } = useAccountActions();
  if (!user) {
    return null;
  }

  return (
    <Column gap="lg">
      <SettingsGroup title={t('account.section.title')}>
        <SettingsRow
          icon="person-outline"
          tone="success"
          title={formatEmailAddress(user.email)}
          subtitle={t(
            user.isEmailVerified ? 'account.section.verified' : 'account.section.unverified',
          )}
        />
        {!user.isEmailVerified && (
          <SettingsRow
            icon="mail-unread-outline"
            tone="warning"
            title={t('account.section.verify')}
            subtitle={t('account.section.verifyHint')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {user.isEditor && (
          <SettingsRow
            icon="create-outline"
            tone="info"
            title={t('account.section.editor')}
            subtitle={t('account.section.editorHint')}
            onPress={() => requireSignIn(() => navigation.navigate('Editor'))}
          />
        )}
        <SettingsRow
          icon="key-outline"
          title={t(user.hasPassword ? 'account.password.changeTitle' : 'account.password.setTitle')}
          onPress={() => requireSignIn(() => navigation.navigate('SetPassword'))}
        />
        <SettingsRow
          icon="cloud-upload-outline"
          title={t('sync.title')}
          onPress={() => navigation.navigate('PendingEdits')}
        />
        <SettingsRow
          icon="trash-outline"
          tone="error"
          title={t('account.deletion.action')}
          onPress={deleteAccount}
        />
      </SettingsGroup>
      <Button
        variant="destructiveTinted"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={() => void signOut()}
      />
    </Column>
  );
}
