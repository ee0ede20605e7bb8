const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-ble-plx',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-permissions',
  'react-native-vision-camera',
];
const deviceImports = { group: DEVICE_LIBRARIES, message: 'Use the adapter from useDevice().' };
const toolingImports = { group: ['**/dev/**', '**/test/**'], message: 'src/ cannot import tooling.' };
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server', 'android', 'ios', 'build', 'test-results', '*.generated.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-empty': 'error',
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-restricted-imports': ['error', { patterns: [deviceImports, toolingImports] }],
      },
    },
    {
      files: ['src/device/native/**'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', { patterns: [toolingImports] }] },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/theme/**', ...TEST_FILES],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Use a colour from src/theme.',
          },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    // Playwright fixtures receive a parameter named `use`.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  ],
};
