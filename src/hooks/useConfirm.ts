import { createContext, useContext } from 'react';

import type { IconName } from '../components/Icon';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

/** Shows a dialog and resolves to whether the user confirmed. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(() => {
  throw new Error('useConfirm requires a ConfirmProvider');
});

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
