import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../types/api.generated';
import type { TokenManager } from './tokenManager';
import type { Transport } from './transport';

export type ApiClient = Client<paths>;

export function createPublicClient(baseUrl: string, transport: Transport): ApiClient {
  return createClient<paths>({ baseUrl, fetch: request => transport(request) });
}

/** Sends the access token, and repeats a request once after refreshing a rejected token. */
export function createUserClient(baseUrl: string, transport: Transport, tokens: TokenManager): ApiClient {
  async function fetchAsUser(request: Request): Promise<Response> {
    const sessionNumber = tokens.getSessionNumber();
    const assertSameSession = (): void => {
      if (tokens.getSessionNumber() !== sessionNumber) throw new Error('Session ended during the request');
    };
    const sendRequest = async (accessToken: string | undefined): Promise<Response> => {
      const authorizedRequest = request.clone();
      authorizedRequest.headers.set('Authorization', `Bearer ${accessToken}`);
      const response = await transport(authorizedRequest);
      assertSameSession();
      return response;
    };

    const accessToken = tokens.getAccessToken();
    const response = await sendRequest(accessToken);
    if (response.status !== 401) return response;
    await tokens.refreshTokens(accessToken);
    assertSameSession();
    return sendRequest(tokens.getAccessToken());
  }
  return createClient<paths>({ baseUrl, fetch: fetchAsUser });
}
