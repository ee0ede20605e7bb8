import type { DemoSchool } from './types.ts';

export const seedAdmin: (demo: DemoSchool) => Promise<void> = async () => {};
