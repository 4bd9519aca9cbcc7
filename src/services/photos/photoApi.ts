import { type ApiClient, readData } from '../api/client';

const PHOTO_PATH = '/vehicles/{id}/photo';

/** Resolves to the vehicle's new `photoUrl`. */
export async function uploadPhoto(api: ApiClient, vehicleId: string, file: Blob): Promise<string> {
  const formData = new FormData();
  formData.append('photo', file);
  const { photoUrl } = await readData(
    api.POST(PHOTO_PATH, {
      params: { path: { id: vehicleId } },
      // The generated types declare a binary part as a string; the serializer supplies the file.
      body: { photo: '' },
      bodySerializer: () => formData,
    }),
  );
  return photoUrl;
}

export async function downloadPhoto(
  api: ApiClient,
  vehicleId: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const params = { path: { id: vehicleId } };
  return new Uint8Array(await readData(api.GET(PHOTO_PATH, { params, parseAs: 'arrayBuffer' })));
}

export async function deleteServerPhoto(api: ApiClient, vehicleId: string): Promise<void> {
  await api.DELETE(PHOTO_PATH, { params: { path: { id: vehicleId } } });
}
