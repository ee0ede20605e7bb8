import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.test.ts'],
    testTimeout: 240_000,
    expect: { poll: { timeout: 90_000, interval: 200 } },
  },
});
