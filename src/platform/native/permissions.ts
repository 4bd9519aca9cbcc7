/**
 * Requests a permission only if it is not granted. On Android a request can pause and resume the
 * app even without a prompt, and offers the precise location again to a driver who refused it.
 */
export async function ensurePermission<Response extends { granted: boolean }>(
  getPermission: () => Promise<Response>,
  requestPermission: () => Promise<Response>,
): Promise<Response> {
  const response = await getPermission();
  return response.granted ? response : requestPermission();
}
