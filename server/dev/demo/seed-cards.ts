import type { DemoSchool } from './types.ts';

export const seedCards: (demo: DemoSchool) => Promise<void> = async () => {};
