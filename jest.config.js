const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@notifee',
  '@react-navigation',
  '@gorhom',
  '@flyerhq',
  'gifted-charts-core',
  'immer',
  'react-redux',
];

module.exports = {
  preset: 'react-native',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  transform: { '\\.ttf$': require.resolve('react-native/jest/assetFileTransformer.js') },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  testTimeout: 240_000,
};
