import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

// Lowest layer first. See docs/architecture.md.
const MODULE_LAYERS = [
  ['schools', 'users', 'classes', 'notifications', 'files', 'audit'],
  ['auth', 'alerts', 'terminals'],
  ['bookings', 'card', 'dorm', 'health', 'notices', 'messages'],
  ['oa', 'locate', 'help-requests'],
  ['home', 'approvals', 'admin', 'roster-import', 'terminal-events', 'roll-calls'],
];

const layerRules = MODULE_LAYERS.slice(0, -1).map((modules, layerIndex) => {
  const higherModules = MODULE_LAYERS.slice(layerIndex + 1).flat();
  const pattern = {
    regex: `^\\.\\./(${higherModules.join('|')})/(?!(tables|schemas|queries)\\.ts$)`,
    message: 'From a module in a higher layer, import only tables.ts, schemas.ts or queries.ts.',
  };
  return {
    files: modules.map(name => `src/modules/${name}/**`),
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
});

export default defineConfig(
  { ignores: ['dist'] },
  tseslint.configs.recommended,
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'bench/**/*.ts'],
    ignores: ['**/*.test.ts'],
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import-x/extensions': ['.ts'] },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
    },
  },
  layerRules,
);
