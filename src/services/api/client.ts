import createClient, { type Client } from 'openapi-fetch';

import { type ApiError, ConnectionError, hasErrorCode, parseApiError } from './errors';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;
const PHOTO_TIMEOUT_MS = 60_000;

/** Its methods reject with `ApiError` or `ConnectionError`; they never resolve with `error`. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called when the server refuses `token` with `error`. */
  onUnauthorized(token: string, error: ApiError): void;
}

/** On Android, expo/fetch resolves with the bytes received so far when the connection breaks. */
async function readCompleteBytes(response: Response): Promise<ArrayBuffer> {
  const bytes = await response.arrayBuffer();
  const contentLength = Number(response.headers.get('Content-Length'));
  if (!response.headers.has('Content-Encoding') && bytes.byteLength < contentLength) {
    throw new Error(`response body has ${bytes.byteLength} bytes, expected ${contentLength}`);
  }
  return bytes;
}

/** Buffers the body, so that the timeout also covers a download that stalls. */
async function bufferResponse(response: Response): Promise<Response> {
  const contentType = response.headers.get('Content-Type') ?? '';
  // React Native's Response does not decode UTF-8 from an ArrayBuffer, so text is read as text.
  const body = contentType.startsWith('image/')
    ? await readCompleteBytes(response)
    : await response.text();
  return new Response(body === '' ? null : body, {
    status: response.status,
    headers: { 'Content-Type': contentType },
  });
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutMs = request.url.includes('/photo') ? PHOTO_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  try {
    return await bufferResponse(await fetch(request, { signal: controller.signal }));
  } catch (cause) {
    throw new ConnectionError(`${request.method} request received no response`, { cause });
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }
    const response = await fetchWithTimeout(request);
    if (response.ok) {
      return response;
    }
    const error = parseApiError(response.status, await response.text());
    // A wrong password or code also has status 401, which does not invalidate `token`.
    const isWrongSecret =
      hasErrorCode(error, 'invalid_credentials') || hasErrorCode(error, 'invalid_code');
    if (token && response.status === 401 && !isWrongSecret) {
      options.onUnauthorized(token, error);
    }
    throw error;
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

/** Resolves to the response body of an `ApiClient` call: `await readData(api.GET('/me'))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call.catch((cause: unknown) => {
    // Invalid JSON is a truncated body, or the page of a captive portal.
    throw cause instanceof SyntaxError
      ? new ConnectionError('response body is not valid JSON', { cause })
      : cause;
  });
  if (data === undefined) {
    throw new ConnectionError('response body is empty');
  }
  return data;
}
