import type { DemoSchool } from './types.ts';

export const seedHealth: (demo: DemoSchool) => Promise<void> = async () => {};
