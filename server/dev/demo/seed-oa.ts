import type { DemoSchool } from './types.ts';

export const seedOa: (demo: DemoSchool) => Promise<void> = async () => {};
