/** Succeeds by default. Arrange another outcome with, for example, `prompt.mockResolvedValue`. */
export function createFakeBiometrics() {
  const biometrics = {
    hasKey: false,
    getSensor: jest.fn(async () => 'faceId'),
    prompt: jest.fn(async () => ({ status: 'succeeded' })),
    createKey: jest.fn(async () => {
      biometrics.hasKey = true;
      return { status: 'created', publicKey: 'public-key' };
    }),
    deleteKey: jest.fn(async () => {
      biometrics.hasKey = false;
      return { status: 'deleted' };
    }),
    signChallenge: jest.fn(async challenge =>
      biometrics.hasKey ? { status: 'signed', signature: `signed:${challenge}` } : { status: 'keyMissing' },
    ),
  };
  return biometrics;
}
