import { File, Paths } from 'expo-file-system';

import { replaceNativeModules } from '../../../../dev/testing/nativeModules';
import { PHOTO_MAX_SIZE_BYTES } from '../../photos';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const pickerModule: Record<string, () => unknown> = {};
const manipulatorModule: Record<string, () => unknown> = {};
replaceNativeModules({
  ExponentImagePicker: pickerModule,
  ExpoImageManipulator: manipulatorModule,
});

const { nativePhotos } = jest.requireActual<typeof import('../photos')>('../photos');

/** Makes the picker return an image, and the encoder write files of `encodedSizes` in turn. */
function arrangeImage({ width = 4000, height = 2500, encodedSizes = [10] } = {}) {
  const resize = jest.fn();
  const saveAsync = jest.fn(async () => {
    const file = new File(Paths.cache, `${Math.random()}.jpg`);
    file.write(new Uint8Array(encodedSizes.shift() ?? 0));
    return { uri: file.uri };
  });
  pickerModule.launchImageLibraryAsync = async () => ({
    canceled: false,
    assets: [{ uri: 'file:///picked.heic', width, height }],
  });
  manipulatorModule.manipulate = () => ({ resize, renderAsync: async () => ({ saveAsync }) });
  return { resize, saveAsync };
}

async function pickPhotoId() {
  const result = await nativePhotos.pickPhoto('library');
  return result.status === 'picked' ? result.photoId : '';
}

it.each([
  [4000, 2500, [[{ width: 1600 }]]],
  [2500, 4000, [[{ height: 1600 }]]],
  [800, 500, []],
])('limits a %i x %i image to 1600 px', async (width, height, expectedCalls) => {
  const { resize } = arrangeImage({ width, height });

  await pickPhotoId();

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('lowers the JPEG quality until the file is under the size limit', async () => {
  const { saveAsync } = arrangeImage({ encodedSizes: [PHOTO_MAX_SIZE_BYTES, 500] });

  const photo = await nativePhotos.readPhoto(await pickPhotoId());

  expect(saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.6 });
  expect(photo?.size).toBe(500);
});

it('stores the photo in the document directory', async () => {
  arrangeImage();

  const file = new File(nativePhotos.getPhotoUri(await pickPhotoId()));

  expect(file.uri).toContain(Paths.document.uri);
  expect(file.exists).toBe(true);
});

it("deletes the picker's copy of the original", async () => {
  arrangeImage();
  const original = new File(Paths.cache, 'ImagePicker', 'original.jpg');
  original.create({ intermediates: true });

  await pickPhotoId();

  expect(original.exists).toBe(false);
});

it('reads a deleted photo as null', async () => {
  const photoId = await nativePhotos.savePhoto(new Uint8Array(3));

  await nativePhotos.deletePhoto(photoId);

  expect(await nativePhotos.readPhoto(photoId)).toBeNull();
});

it('reports a cancelled picker', async () => {
  pickerModule.launchImageLibraryAsync = async () => ({ canceled: true, assets: null });

  expect(await nativePhotos.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('reports a refused camera permission', async () => {
  pickerModule.requestCameraPermissionsAsync = async () => ({ granted: false });

  expect(await nativePhotos.pickPhoto('camera')).toEqual({ status: 'denied' });
});
