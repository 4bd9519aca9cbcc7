import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { useAccountParticipant } from '../../hooks/account/useAccountParticipant';
import { useIsSessionExpired } from '../../hooks/account/useCurrentUser';
import { PhotoSyncContext } from '../../hooks/car/useVehiclePhoto';
import { useAccountState } from '../../hooks/data/useAccountState';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { useVehicles } from '../../hooks/data/useRecords';
import { usePlatform } from '../../platform/PlatformContext';
import { createPhotoSync } from '../../services/photos/photoSync';

/** Syncs the signed-in driver's photos, whichever screen is open. */
export function PhotoSyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { photos } = usePlatform();
  const account = useAccountState((state) => state.account);
  const vehicles = useVehicles();
  const serverVehicles = useAccountState(({ serverRecords }) => serverRecords?.vehicles);
  const rejectedCount = useAccountState(({ queue }) => queue.rejected.length);
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const photoSync = useMemo(() => account && createPhotoSync(account, photos), [account, photos]);
  useAccountParticipant(photoSync);

  useEffect(() => {
    photoSync?.setEnabled(isOnline && !isSessionExpired);
    return () => photoSync?.setEnabled(false);
  }, [photoSync, isOnline, isSessionExpired]);

  useEffect(() => {
    void photoSync?.syncPhotos();
  }, [photoSync, vehicles, serverVehicles, rejectedCount]);

  return <PhotoSyncContext value={photoSync}>{children}</PhotoSyncContext>;
}
