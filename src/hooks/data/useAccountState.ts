import { useStore } from 'zustand';

import type { AccountState } from '../../services/account/accountManager';
import { useServices } from '../../services/ServicesProvider';

/** `select` must return a primitive or a value that the state holds, not a new object. */
export function useAccountState<Value>(select: (state: AccountState) => Value): Value {
  return useStore(useServices().accounts.store, select);
}
