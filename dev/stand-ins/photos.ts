import { PHOTO_MAX_DIMENSION_PX, type PhotoService } from '../../src/platform/photos';

const KEY_PREFIX = 'photo:';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Stores `image` as a JPEG data URL and returns its photo id. */
async function storeImage(image: Blob): Promise<string> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, PHOTO_MAX_DIMENSION_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const photoId = crypto.randomUUID();
  localStorage.setItem(KEY_PREFIX + photoId, canvas.toDataURL('image/jpeg', 0.8));
  return photoId;
}

export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await chooseImageFile();
    return file ? { status: 'picked', photoId: await storeImage(file) } : { status: 'cancelled' };
  },
  savePhoto: (bytes) => storeImage(new Blob([bytes])),
  getPhotoUri: (photoId) => localStorage.getItem(KEY_PREFIX + photoId) ?? '',
  async readPhoto(photoId) {
    const dataUrl = localStorage.getItem(KEY_PREFIX + photoId);
    return dataUrl === null ? null : (await fetch(dataUrl)).blob();
  },
  deletePhoto: async (photoId) => localStorage.removeItem(KEY_PREFIX + photoId),
};
