import { useEffect } from 'react';

import type { AccountParticipant } from '../../services/account/accountManager';
import { useServices } from '../../services/ServicesProvider';

/**
 * Includes a feature in the unsent-edits warning, sign-out and account deletion while the calling
 * component is mounted. `participant` must keep its identity between renders.
 */
export function useAccountParticipant(participant: AccountParticipant | null): void {
  const { accounts } = useServices();
  useEffect(
    () => (participant ? accounts.registerParticipant(participant) : undefined),
    [accounts, participant],
  );
}
