import { useLayoutEffect } from 'react';

import type { AccountParticipant } from '../../services/account/accountManager';
import { useServices } from '../../services/ServicesProvider';

/**
 * Includes a feature in the unsent-edits warning, sign-out and account deletion while the calling
 * component is mounted. `participant` must keep its identity between renders.
 */
export function useAccountParticipant(participant: AccountParticipant | null): void {
  const { accounts } = useServices();
  // The first response of a start can report a deleted account before passive effects have run.
  useLayoutEffect(
    () => (participant ? accounts.registerParticipant(participant) : undefined),
    [accounts, participant],
  );
}
