import type { DemoSchool } from './types.ts';

export const seedLocate: (demo: DemoSchool) => Promise<void> = async () => {};
