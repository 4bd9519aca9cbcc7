import type { PhotoService } from '../../platform/photos';
import type { Account } from '../account/account';
import type { AccountParticipant } from '../account/accountManager';
import { isPermanentError } from '../api/errors';
import { calculateRetryDelayMs } from '../backoff';
import { createSerialExecutor } from '../storage/serialExecutor';
import { createStoredMap, type StoredMap } from '../storage/storedMap';
import { deleteServerPhoto, downloadPhoto, uploadPhoto } from './photoApi';
import { listPhotoTasks, type PhotoEntry, photoEntrySchema, type PhotoTask } from './photoEntries';

const FORMAT_VERSION = 1;

/** Keeps one account's vehicle photos on the phone and on the server, beside the sync queue. */
export interface PhotoSync extends Required<AccountParticipant> {
  /** The entry of each vehicle id. */
  store: StoredMap<PhotoEntry>['store'];
  /** Resolves once the choice is on disk. A `photoId` of null removes the photo. */
  setPhoto(vehicleId: string, photoId: string | null): Promise<void>;
  /** Runs the outstanding tasks, without waiting for a scheduled retry. Never rejects. */
  syncPhotos(): Promise<void>;
  /** Starts or stops network requests. They are disabled at first. */
  setEnabled(isEnabled: boolean): void;
}

export function createPhotoSync(account: Account, photos: PhotoService): PhotoSync {
  const { api, cache, storage } = account;
  const entries = createStoredMap({
    storage,
    key: 'photos',
    version: FORMAT_VERSION,
    valueSchema: photoEntrySchema,
  });
  const runSerially = createSerialExecutor();
  let isEnabled = false;
  let isCleared = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Stores `nextEntry` if `canReplace` allows it, then deletes the file that has no entry. */
  async function replaceEntry(
    vehicleId: string,
    nextEntry: PhotoEntry | undefined,
    canReplace: (entry: PhotoEntry | undefined) => boolean = () => true,
  ): Promise<void> {
    let previousEntry: PhotoEntry | undefined;
    try {
      await entries.updateEntry(vehicleId, (entry) => {
        previousEntry = entry;
        return canReplace(entry) ? nextEntry : entry;
      });
    } finally {
      const storedPhotoId = entries.store.getState()?.[vehicleId]?.photoId;
      for (const photoId of [previousEntry?.photoId, nextEntry?.photoId]) {
        if (photoId && photoId !== storedPhotoId) {
          await photos.deletePhoto(photoId);
        }
      }
    }
  }

  function cachePhotoUrl(vehicleId: string, photoUrl: string | null): Promise<void> {
    return cache.updateRecords((records) => ({
      ...records,
      vehicles: records.vehicles.map((vehicle) =>
        vehicle.id === vehicleId ? { ...vehicle, photoUrl } : vehicle,
      ),
    }));
  }

  async function sendPhoto(vehicleId: string, photoId: string): Promise<PhotoEntry> {
    const file = await photos.readPhoto(photoId);
    if (!file) {
      return { status: 'rejected', photoId, code: 'invalid_photo' };
    }
    try {
      const photoUrl = await uploadPhoto(api, vehicleId, file);
      await cachePhotoUrl(vehicleId, photoUrl);
      return { status: 'synced', photoId, photoUrl };
    } catch (error) {
      if (isPermanentError(error)) {
        return { status: 'rejected', photoId, code: error.code };
      }
      throw error;
    }
  }

  /** Resolves to the vehicle's next entry. */
  async function executeTask(task: PhotoTask): Promise<PhotoEntry | undefined> {
    switch (task.action) {
      case 'upload':
        return sendPhoto(task.vehicleId, task.photoId);
      case 'download': {
        const photoId = await photos.savePhoto(await downloadPhoto(api, task.vehicleId));
        return { status: 'synced', photoId, photoUrl: task.photoUrl };
      }
      case 'deleteOnServer':
        await deleteServerPhoto(api, task.vehicleId);
        await cachePhotoUrl(task.vehicleId, null);
        return undefined;
      case 'deleteOnPhone':
        return undefined;
    }
  }

  async function runTask(task: PhotoTask): Promise<void> {
    if (!isCleared && (isEnabled || task.action === 'deleteOnPhone')) {
      const nextEntry = await executeTask(task);
      // The driver may have chosen another photo, or signed out, during the request.
      await replaceEntry(task.vehicleId, nextEntry, (entry) => !isCleared && entry === task.entry);
    }
  }

  async function runTasks(): Promise<void> {
    const tasks = listPhotoTasks(await entries.readEntries(), account.getSnapshot());
    // One vehicle's failure must not delay the photos of the others.
    const results = await Promise.allSettled(tasks.map(runTask));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  function syncPhotos(): Promise<void> {
    return runSerially(async () => {
      clearTimeout(retryTimer);
      try {
        await runTasks();
        failureCount = 0;
      } catch {
        // The entry is unchanged, whether the request or storage failed.
        failureCount += 1;
        if (isEnabled) {
          retryTimer = setTimeout(syncPhotos, calculateRetryDelayMs(failureCount));
        }
      }
    });
  }

  return {
    store: entries.store,
    syncPhotos,

    async setPhoto(vehicleId, photoId) {
      await replaceEntry(
        vehicleId,
        photoId
          ? { status: 'pendingUpload', photoId }
          : { status: 'pendingRemoval', photoId: null },
      );
      void syncPhotos();
    },

    setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
      clearTimeout(retryTimer);
      if (isEnabled) {
        void syncPhotos();
      }
    },

    countUnsentEdits: () =>
      Object.values(entries.store.getState() ?? {}).filter(({ status }) => status !== 'synced')
        .length,

    async clearAccountData() {
      isCleared = true;
      for (const vehicleId of Object.keys(await entries.readEntries())) {
        await replaceEntry(vehicleId, undefined);
      }
    },
  };
}
