import { randomUUID } from 'node:crypto';

import type { FakeAccount, FakeAccounts } from './accounts';
import { createProblem, type FakeServer } from './fakeServer';

const PHOTO_PATH = '/vehicles/{id}/photo';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

function setPhotoUrl(account: FakeAccount, vehicleId: string, photoUrl: string | null): void {
  const vehicles = account.records.vehicles.map((vehicle) =>
    vehicle.id === vehicleId ? { ...vehicle, photoUrl } : vehicle,
  );
  account.records = { ...account.records, vehicles };
}

/** Tracks each vehicle's `photoUrl`. Every download returns the same bytes. */
export function registerPhotoHandlers(server: FakeServer, { requireAccount }: FakeAccounts): void {
  server.handle(
    'get',
    PHOTO_PATH,
    requireAccount(({ records }, { params }) =>
      records.vehicles.some(({ id, photoUrl }) => id === params.id && photoUrl)
        ? new Response(JPEG_BYTES, { headers: { 'content-type': 'image/jpeg' } })
        : createProblem(404, 'not_found'),
    ),
  );
  server.handle(
    'post',
    PHOTO_PATH,
    requireAccount((account, { params: { id: vehicleId = '' }, rawBody }) => {
      if (!account.records.vehicles.some(({ id }) => id === vehicleId)) {
        return createProblem(404, 'not_found');
      }
      if (!rawBody.includes('form-data; name="photo"')) {
        return createProblem(422, 'validation_failed');
      }
      const photoUrl = `/vehicles/${vehicleId}/photo?version=${randomUUID()}`;
      setPhotoUrl(account, vehicleId, photoUrl);
      return { photoUrl };
    }),
  );
  server.handle(
    'delete',
    PHOTO_PATH,
    requireAccount((account, { params: { id = '' } }) => void setPhotoUrl(account, id, null)),
  );
}
