import type { BiometricPromptResult, Biometrics } from '../../src/device/biometrics';
import { CANCELLED, createFailure } from '../../src/device/results';
import { getPreviewCondition } from './conditions';

const PRIVATE_KEY_ITEM = 'keychain.biometricKey';
const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

function encodeBase64(buffer: ArrayBuffer): string {
  return btoa(String.fromCharCode(...new Uint8Array(buffer)));
}

async function simulatePrompt(): Promise<BiometricPromptResult> {
  const outcome = getPreviewCondition('biometrics');
  if (outcome === 'succeeded') return { status: 'succeeded' };
  return outcome === 'cancelled' ? CANCELLED : createFailure(new Error(`preview.biometrics is ${outcome}`));
}

export const biometrics: Biometrics = {
  getSensor: async () => (getPreviewCondition('biometrics') === 'unavailable' ? null : 'faceId'),
  prompt: simulatePrompt,
  async createKey() {
    const { privateKey, publicKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign']);
    localStorage.setItem(PRIVATE_KEY_ITEM, JSON.stringify(await crypto.subtle.exportKey('jwk', privateKey)));
    return { status: 'created', publicKey: encodeBase64(await crypto.subtle.exportKey('spki', publicKey)) };
  },
  async deleteKey() {
    localStorage.removeItem(PRIVATE_KEY_ITEM);
    return { status: 'deleted' };
  },
  async signChallenge(challenge) {
    const storedKey = localStorage.getItem(PRIVATE_KEY_ITEM);
    if (!storedKey) return { status: 'keyMissing' };
    const promptResult = await simulatePrompt();
    if (promptResult.status !== 'succeeded') return promptResult;

    const key = await crypto.subtle.importKey('jwk', JSON.parse(storedKey), ALGORITHM, false, ['sign']);
    const signature = await crypto.subtle.sign(ALGORITHM, key, new TextEncoder().encode(challenge));
    return { status: 'signed', signature: encodeBase64(signature) };
  },
};
