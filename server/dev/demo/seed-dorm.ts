import type { DemoSchool } from './types.ts';

export const seedDorm: (demo: DemoSchool) => Promise<void> = async () => {};
