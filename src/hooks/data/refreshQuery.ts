import { onlineManager, type UseQueryResult } from '@tanstack/react-query';

/** For pull to refresh. Offline it resolves at once, because a refetch would stay paused. */
export async function refreshQuery(query: Pick<UseQueryResult, 'refetch'>): Promise<void> {
  if (onlineManager.isOnline()) {
    await query.refetch();
  }
}
