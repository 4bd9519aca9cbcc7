import { useStore } from 'zustand';

import type { User } from '../../services/api/types';
import { useServices } from '../../services/ServicesProvider';

/** Null for a guest. A driver whose session expired stays the current user, with their data. */
export function useCurrentUser(): User | null {
  return useStore(useServices().authStore, ({ session }) => session?.user ?? null);
}

export function useIsSessionExpired(): boolean {
  return useStore(useServices().authStore, ({ session }) => session?.token === null);
}
