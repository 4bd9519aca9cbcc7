export interface Credentials {
  email: string;
  password: string;
}

/** Signs in with a password, which creates the account on first use, and returns the token. */
export async function signInWithPassword(
  apiUrl: string,
  credentials: Credentials,
): Promise<string> {
  const response = await fetch(`${apiUrl}/auth/password`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(credentials),
  });
  if (!response.ok) {
    throw new Error(`sign-in of ${credentials.email} failed with status ${response.status}`);
  }
  return ((await response.json()) as { token: string }).token;
}
