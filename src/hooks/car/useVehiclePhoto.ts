import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePlatform } from '../../platform/PlatformContext';
import type { PhotoSource } from '../../platform/photos';
import type { Vehicle } from '../../services/api/types';
import type { PhotoEntry } from '../../services/photos/photoEntries';
import type { PhotoSync } from '../../services/photos/photoSync';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

/** Null for a guest. */
export const PhotoSyncContext = createContext<PhotoSync | null>(null);

export interface VehiclePhoto {
  entry: PhotoEntry | undefined;
  /** Null while this phone has no photo of the vehicle. */
  uri: string | null;
  /** Also true for a photo on the server that is not downloaded yet. */
  hasPhoto: boolean;
  pickPhoto(source: PhotoSource): Promise<void>;
  removePhoto(): Promise<void>;
}

export function useVehiclePhoto(vehicle: Vehicle): VehiclePhoto {
  const photoSync = useContext(PhotoSyncContext);
  if (!photoSync) {
    throw new Error('useVehiclePhoto requires a PhotoSyncProvider and a signed-in account');
  }
  const { setPhoto, store } = photoSync;
  const { t } = useTranslation();
  const { photos, system } = usePlatform();
  const confirm = useConfirm();
  const showToast = useToast();
  const entry = useStore(store, (entries) => entries?.[vehicle.id]);
  const photoId = entry?.photoId;
  const uri = useMemo(() => (photoId ? photos.getPhotoUri(photoId) : null), [photos, photoId]);

  async function offerCameraSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('car.photo.cameraDeniedTitle'),
      message: t('car.photo.cameraDeniedMessage'),
      confirmLabel: t('car.photo.openSettings'),
      icon: 'camera-outline',
    });
    if (isConfirmed) {
      await system.openSettings();
    }
  }

  return {
    entry,
    uri,
    hasPhoto: entry ? entry.photoId !== null : vehicle.photoUrl !== null,

    async pickPhoto(source) {
      try {
        const result = await photos.pickPhoto(source);
        if (result.status === 'picked') {
          await setPhoto(vehicle.id, result.photoId);
        } else if (result.status === 'denied') {
          await offerCameraSettings();
        }
      } catch {
        showToast(t('car.photo.pickFailed'), 'error');
      }
    },

    async removePhoto() {
      const isConfirmed = await confirm({
        title: t('car.photo.removeTitle'),
        message: t('car.photo.removeMessage'),
        confirmLabel: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
      });
      if (isConfirmed) {
        await setPhoto(vehicle.id, null).catch(() => showToast(t('errors.saveFailed'), 'error'));
      }
    },
  };
}
