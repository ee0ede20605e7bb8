import type { DemoSchool } from './types.ts';

export const seedMessages: (demo: DemoSchool) => Promise<void> = async () => {};
