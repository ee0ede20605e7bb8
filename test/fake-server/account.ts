import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { FAKE_PASSWORD, Refusal } from './core';

export function registerAccountRoutes(server) {
  const challenges = new Set();
  server.password = FAKE_PASSWORD;
  server.biometricPublicKey = null;
  server.otherSessions = [];

  /** Accepts the password, or the fake sensor's signature of an unspent challenge. */
  server.confirmIdentity = (proof: Schema<'IdentityProof'>) => {
    if ('password' in proof) {
      if (proof.password !== server.password) throw new Refusal(403, 'WRONG_PASSWORD');
    } else if (!challenges.delete(proof.challenge) || proof.signature !== `signed:${proof.challenge}`) {
      throw new Refusal(403, 'BIOMETRIC_PROOF_INVALID');
    }
  };

  const buildSession = (deviceName, isCurrent): Schema<'DeviceSession'> => ({
    id: randomUUID(),
    deviceName,
    isCurrent,
    hasBiometricKey: false,
    signedInAt: server.now.toISOString(),
    lastActiveAt: server.now.toISOString(),
  });
  const currentSession = buildSession('Test phone', true);
  server.createOtherSession = deviceName => server.otherSessions.push(buildSession(deviceName, false));

  server.route('POST', '/auth/challenges', () => {
    const challenge = randomUUID();
    challenges.add(challenge);
    return { challenge };
  });
  server.route('POST', '/auth/confirm-identity', ({ body }) => server.confirmIdentity(body));
  server.route('PUT', '/me/biometric-key', ({ body }) => {
    server.confirmIdentity({ password: body.password });
    server.biometricPublicKey = body.publicKey;
  });
  server.route('DELETE', '/me/biometric-key', () => {
    server.biometricPublicKey = null;
  });
  server.route('PUT', '/me/password', ({ body }) => {
    server.confirmIdentity({ password: body.currentPassword });
    server.password = body.newPassword;
    server.otherSessions = [];
  });
  server.route('GET', '/me/sessions', () => ({ items: [currentSession, ...server.otherSessions] }));
  server.route('DELETE', '/me/sessions/:id', ({ params }) => {
    server.otherSessions = server.otherSessions.filter(session => session.id !== params.id);
  });
}
