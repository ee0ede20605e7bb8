/** Unencrypted storage for caches, preferences and drafts. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The platform keystore: one entry for the user's tokens and one for a paired terminal's key. */
export interface SecureStorage {
  getItem(key: 'tokens' | 'terminal'): Promise<string | null>;
  setItem(key: 'tokens' | 'terminal', value: string): Promise<void>;
  removeItem(key: 'tokens' | 'terminal'): Promise<void>;
}
