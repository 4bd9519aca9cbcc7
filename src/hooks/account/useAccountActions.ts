import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesProvider';
import { formatEmailAddress } from '../../utils/emailAddress';
import { useErrorMessage } from '../data/useErrorMessage';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useRequireSignIn } from './useRequireSignIn';

/** Each action asks for confirmation and reports its result in a toast. */
export interface AccountActions {
  signOut(): Promise<void>;
  /** Asks a driver whose session expired to sign in first. */
  deleteAccount(): void;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const { accounts, authStore } = useServices();
  const requireSignIn = useRequireSignIn();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  async function runAction(action: () => Promise<void>, successMessage: string): Promise<void> {
    try {
      await action();
      showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  function confirmSignOut(): Promise<boolean> {
    const count = accounts.countUnsentEdits();
    if (count > 0) {
      return confirm({
        title: t('account.signOut.unsentTitle'),
        message: t('account.signOut.unsentMessage', { count }),
        confirmLabel: t('account.signOut.unsentAction'),
        icon: 'cloud-offline-outline',
        isDestructive: true,
      });
    }
    return confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      icon: 'log-out-outline',
    });
  }

  async function confirmAndDeleteAccount(): Promise<void> {
    // The address is read now, because Sign In may have changed the account.
    const email = authStore.getState().session?.user.email ?? '';
    const isConfirmed = await confirm({
      title: t('account.deletion.title'),
      message: t('account.deletion.message', { email: formatEmailAddress(email) }),
      confirmLabel: t('account.deletion.confirm'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(accounts.deleteAccount, t('account.deletion.done'));
    }
  }

  return {
    async signOut() {
      if (await confirmSignOut()) {
        await runAction(accounts.signOut, t('account.signOut.done'));
      }
    },
    deleteAccount: () => requireSignIn(() => void confirmAndDeleteAccount()),
  };
}
