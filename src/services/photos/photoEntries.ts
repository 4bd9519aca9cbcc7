import { z } from 'zod';

import type { AccountSnapshot } from '../account/account';
import type { MapEntries } from '../storage/storedMap';

export const photoEntrySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pendingUpload'), photoId: z.string() }),
  z.object({ status: z.literal('pendingRemoval'), photoId: z.null() }),
  z.object({ status: z.literal('rejected'), photoId: z.string(), code: z.string().nullable() }),
  // `photoUrl` names the server's version that the file `photoId` holds.
  z.object({ status: z.literal('synced'), photoId: z.string(), photoUrl: z.string() }),
]);

/** This phone's state of one vehicle's photo. */
export type PhotoEntry = z.infer<typeof photoEntrySchema>;

export type PhotoTask = { vehicleId: string; entry: PhotoEntry | undefined } & (
  | { action: 'upload'; photoId: string }
  | { action: 'download'; photoUrl: string }
  | { action: 'deleteOnServer' | 'deleteOnPhone' }
);

function findPhotoTask(
  vehicleId: string,
  entry: PhotoEntry | undefined,
  { records, serverRecords, queue }: AccountSnapshot,
): PhotoTask | null {
  const isListed = records.vehicles.some(({ id }) => id === vehicleId);
  const serverVehicle = serverRecords?.vehicles.find(({ id }) => id === vehicleId);
  const task = { vehicleId, entry };

  if (!serverVehicle) {
    // The photo of a rejected vehicle is kept until the driver corrects or discards the vehicle.
    const isRejected = queue.rejected.some(
      ({ mutation }) => mutation.resource === 'vehicles' && mutation.record.id === vehicleId,
    );
    return isListed || isRejected ? null : { ...task, action: 'deleteOnPhone' };
  }
  if (!isListed || entry?.status === 'rejected') {
    return null;
  }
  if (entry?.status === 'pendingUpload') {
    return { ...task, action: 'upload', photoId: entry.photoId };
  }
  if (entry?.status === 'pendingRemoval') {
    return { ...task, action: 'deleteOnServer' };
  }
  const { photoUrl } = serverVehicle;
  if (photoUrl === (entry?.photoUrl ?? null)) {
    return null;
  }
  return photoUrl
    ? { ...task, action: 'download', photoUrl }
    : { ...task, action: 'deleteOnPhone' };
}

/** The work that makes the photos on this phone and on the server agree. */
export function listPhotoTasks(
  entries: MapEntries<PhotoEntry>,
  snapshot: AccountSnapshot,
): PhotoTask[] {
  // Without the server's records, every stored photo would appear to have lost its vehicle.
  if (!snapshot.serverRecords) {
    return [];
  }
  const listedIds = snapshot.records.vehicles.map(({ id }) => id);
  return [...new Set([...Object.keys(entries), ...listedIds])].flatMap(
    (vehicleId) => findPhotoTask(vehicleId, entries[vehicleId], snapshot) ?? [],
  );
}
