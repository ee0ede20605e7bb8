import type { SecureStorage } from '../../device/storage';
import type { Schema } from '../../types/api';
import { getErrorCode } from './errors';

type TokenPair = Schema<'TokenPair'>;

export interface TokenManager {
  getAccessToken(): string | undefined;
  /** Changes at each sign-in and sign-out, and not at a refresh. */
  getSessionNumber(): number;
  /** Begins a session with `tokens`, or ends it with null. */
  replaceSession(tokens: TokenPair | null): Promise<void>;
  /** Replaces `rejectedAccessToken`. Concurrent callers share one request. Rejects on a network failure. */
  refreshTokens(rejectedAccessToken: string | undefined): Promise<void>;
}

interface TokenManagerOptions {
  storage: SecureStorage;
  requestRefresh(refreshToken: string): Promise<TokenPair>;
  /** The server rejected the refresh token. */
  onRejected(): Promise<void>;
}

export async function loadTokenManager(options: TokenManagerOptions): Promise<TokenManager> {
  const { storage, requestRefresh, onRejected } = options;
  let tokens: TokenPair | null = JSON.parse((await storage.getItem('tokens')) ?? 'null');
  let sessionNumber = 0;
  let pendingRefresh: Promise<void> | null = null;

  function storeTokens(nextTokens: TokenPair | null): Promise<void> {
    tokens = nextTokens;
    return nextTokens ? storage.setItem('tokens', JSON.stringify(nextTokens)) : storage.removeItem('tokens');
  }

  async function rotateTokens(currentTokens: TokenPair): Promise<void> {
    const initialSessionNumber = sessionNumber;
    try {
      const nextTokens = await requestRefresh(currentTokens.refreshToken);
      if (sessionNumber === initialSessionNumber) await storeTokens(nextTokens);
    } catch (error) {
      if (getErrorCode(error) !== 'UNAUTHENTICATED') throw error;
      if (sessionNumber === initialSessionNumber) await onRejected();
    } finally {
      if (sessionNumber === initialSessionNumber) pendingRefresh = null;
    }
  }

  return {
    getAccessToken: () => tokens?.accessToken,
    getSessionNumber: () => sessionNumber,
    replaceSession(nextTokens) {
      sessionNumber += 1;
      pendingRefresh = null;
      return storeTokens(nextTokens);
    },
    async refreshTokens(rejectedAccessToken) {
      if (!tokens || tokens.accessToken !== rejectedAccessToken) return;
      pendingRefresh ??= rotateTokens(tokens);
      await pendingRefresh;
    },
  };
}
