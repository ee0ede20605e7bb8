import type { DemoSchool } from './types.ts';

export const seedSafety: (demo: DemoSchool) => Promise<void> = async () => {};
