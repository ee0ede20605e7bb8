import type { Schema } from '../../src/types/api';

export interface Login {
  schoolCode: string;
  accountNo: string;
  password: string;
}

/** Signs in over the API and returns the localStorage entries with which the preview launches signed in. */
export async function createStoredSession(apiUrl: string, login: Login): Promise<Record<string, string>> {
  const body = JSON.stringify({ ...login, deviceName: 'Browser preview' });
  const response = await fetch(`${apiUrl}/auth/login`, { method: 'POST', body });
  if (!response.ok) throw new Error(`Sign-in as ${login.accountNo} failed with status ${response.status}`);
  const { account, ...tokens }: Schema<'SignInResult'> = await response.json();
  const clockOffsetMs = Date.parse(response.headers.get('X-Server-Time') ?? '') - Date.now();
  return {
    'keychain.tokens': JSON.stringify(tokens),
    'storage.session': JSON.stringify({ account }),
    'storage.drafts': '{}',
    'storage.connection': JSON.stringify({ clockOffsetMs }),
  };
}
