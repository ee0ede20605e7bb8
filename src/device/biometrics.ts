import type { Cancelled, Failed } from './results';

export type BiometricSensor = 'faceId' | 'touchId' | 'generic';

export interface BiometricPromptLabels {
  message: string;
  cancel: string;
}

export type BiometricPromptResult = { status: 'succeeded' } | Cancelled | Failed;

/** `publicKey` is a 2048-bit RSA key as base64 SPKI DER. */
export type CreateKeyResult = { status: 'created'; publicKey: string } | Failed;

/**
 * `signature` is base64 RSASSA-PKCS1-v1_5 with SHA-256 over the challenge's UTF-8 bytes.
 * `keyMissing`: no key was created, or the phone invalidated it when the enrolled biometrics changed.
 */
export type SignResult =
  { status: 'signed'; signature: string } | { status: 'keyMissing' } | Cancelled | Failed;

export interface Biometrics {
  /** Null without a sensor, an enrolled face or finger, or permission. */
  getSensor(): Promise<BiometricSensor | null>;
  /** Verifies the user locally. It proves nothing to the server: use `signChallenge` for that. */
  prompt(labels: BiometricPromptLabels): Promise<BiometricPromptResult>;
  /** Replaces the installation's only key pair. Shows no prompt. */
  createKey(): Promise<CreateKeyResult>;
  deleteKey(): Promise<{ status: 'deleted' } | Failed>;
  signChallenge(challenge: string, labels: BiometricPromptLabels): Promise<SignResult>;
}
