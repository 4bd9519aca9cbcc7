import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { PHOTO_MAX_DIMENSION_PX, PHOTO_MAX_SIZE_BYTES, type PhotoService } from '../photos';

/** iOS ignores `aspect` and crops to a square. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [16, 10],
};

/** Tried in order until the file is under PHOTO_MAX_SIZE_BYTES. */
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

function getPhotoFile(photoId: string): File {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return new File(directory, `${photoId}.jpg`);
}

/** The picker never deletes its copies, which keep their EXIF data and would outlive a sign-out. */
function deletePickerFiles(): void {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  if (directory.exists) {
    directory.delete();
  }
}

/** Re-encoding also drops the EXIF data, which can hold the photo's location. */
async function encodeJpeg({ uri, width, height }: ImagePickerAsset): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_MAX_DIMENSION_PX) {
    context.resize(
      width >= height ? { width: PHOTO_MAX_DIMENSION_PX } : { height: PHOTO_MAX_DIMENSION_PX },
    );
  }
  const image = await context.renderAsync();
  for (const compress of JPEG_QUALITIES) {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
    if (file.size < PHOTO_MAX_SIZE_BYTES) {
      return file;
    }
    file.delete();
  }
  throw new Error(`JPEG exceeds ${PHOTO_MAX_SIZE_BYTES} bytes at the lowest quality`);
}

export const nativePhotos: PhotoService = {
  async pickPhoto(source) {
    // The system's library picker runs out of process and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    const photoId = randomUUID();
    const file = await encodeJpeg(asset).finally(deletePickerFiles);
    // The encoder writes to the cache directory, which the system may purge before the upload.
    await file.move(getPhotoFile(photoId));
    return { status: 'picked', photoId };
  },

  async savePhoto(bytes) {
    const photoId = randomUUID();
    getPhotoFile(photoId).write(bytes);
    return photoId;
  },

  getPhotoUri: (photoId) => getPhotoFile(photoId).uri,

  async readPhoto(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file : null;
  },

  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },
};
