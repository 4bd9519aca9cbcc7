import { useIsSessionExpired } from '../account/useCurrentUser';
import { useAccountState } from '../data/useAccountState';
import { useIsOnline } from '../data/useIsOnline';

/** False while edits are sent immediately, so that an ordinary save shows no "unsent" marker. */
export function useIsSyncDelayed(): boolean {
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const isRetrying = useAccountState(({ queue }) => queue.isRetrying);
  return !isOnline || isSessionExpired || isRetrying;
}
