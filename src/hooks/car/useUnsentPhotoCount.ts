import { useCallback, useContext, useSyncExternalStore } from 'react';

import { PhotoSyncContext } from './useVehiclePhoto';

/** The photo uploads and removals that the server has not accepted. 0 for a guest. */
export function useUnsentPhotoCount(): number {
  const photoSync = useContext(PhotoSyncContext);
  const subscribe = useCallback(
    (listener: () => void) => photoSync?.store.subscribe(listener) ?? (() => {}),
    [photoSync],
  );
  return useSyncExternalStore(subscribe, () => photoSync?.countUnsentEdits() ?? 0);
}
