import {
  createProblem,
  type FakeServer,
  startFakeServer,
} from '../../../../dev/fake-server/fakeServer';
import { buildVehicleModel } from '../../../../dev/testing/recordBuilders';
import { downloadPhoto } from '../../photos/photoApi';
import { createApiClient, readData, REQUEST_TIMEOUT_MS } from '../client';
import { ConnectionError } from '../errors';

let server: FakeServer;
const onUnauthorized = jest.fn();

function createClient() {
  return createApiClient({ baseUrl: server.url, getToken: () => 'token-1', onUnauthorized });
}

beforeEach(async () => {
  onUnauthorized.mockClear();
  server = await startFakeServer();
});
afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

it('sends the token as a bearer header', async () => {
  server.handle('get', '/vehicles', () => []);

  await createClient().GET('/vehicles');

  expect(server.requests[0]?.token).toBe('token-1');
});

it('decodes the body as UTF-8', async () => {
  server.handle('get', '/vehicle-models', () => [buildVehicleModel({ make: 'Škoda İı' })]);

  expect(await readData(createClient().GET('/vehicle-models'))).toMatchObject([
    { make: 'Škoda İı' },
  ]);
});

it("rejects with a problem document's code and field errors", async () => {
  const errors = [{ field: 'kwh', code: 'too_large' as const, message: 'kwh exceeds 200' }];
  server.handle('get', '/me', () => createProblem(422, 'validation_failed', errors));

  await expect(createClient().GET('/me')).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    fieldErrors: [{ field: 'kwh', code: 'too_large' }],
  });
});

it("rejects without a code for a proxy's error page", async () => {
  server.handle('get', '/me', () => new Response('<html>Bad Gateway</html>', { status: 502 }));

  await expect(createClient().GET('/me')).rejects.toMatchObject({ status: 502, code: null });
});

it("rejects a deletion whose response is a captive portal's page", async () => {
  server.handle('delete', '/me', () => new Response('<html>Wi-Fi login</html>'));

  await expect(createClient().DELETE('/me')).rejects.toThrow('JSON');
});

it('reports a refused token', async () => {
  server.handle('get', '/me', () => createProblem(401, 'unauthorized'));

  await expect(createClient().GET('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledWith(
    'token-1',
    expect.objectContaining({ code: 'unauthorized' }),
  );
});

it('keeps the token after a wrong sign-in code', async () => {
  server.handle('post', '/auth/code/verify', () => createProblem(401, 'invalid_code'));
  const body = { email: 'driver@example.com', code: '000000' };

  await expect(createClient().POST('/auth/code/verify', { body })).rejects.toMatchObject({
    status: 401,
  });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('times out a response whose body stalls', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_request, init) => {
    const response = new Response();
    response.text = () =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));
    return response;
  });

  const result = createClient()
    .GET('/me')
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toBeInstanceOf(ConnectionError);
});

describe('when the connection breaks and fetch resolves with part of the body', () => {
  it('rejects a truncated photo', async () => {
    const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': '1000' };
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response(new Uint8Array(400), { headers }));

    await expect(downloadPhoto(createClient(), 'vehicle-1')).rejects.toBeInstanceOf(
      ConnectionError,
    );
  });

  it.each(['[{"id":', ''])('reports the JSON body %j as a connection error', async (body) => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body));

    await expect(readData(createClient().GET('/vehicles'))).rejects.toBeInstanceOf(ConnectionError);
  });
});
