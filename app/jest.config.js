const shipsUncompiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gluestack-[^/]+',
  '@gorhom',
  '@hookform',
  '@notifee',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'd3-[^/]+',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src'],
  testMatch,
  resolver: '<rootDir>/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transform: {'\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${shipsUncompiled.join('|')})/)`],
});

module.exports = {
  // A cold cache compiles React Native inside the first test.
  testTimeout: 120_000,
  // Every test runs as iOS, and *.native.test.* as Android too.
  projects: [
    project('ios', ['**/*.test.ts?(x)']),
    project('android', ['**/*.native.test.ts?(x)']),
  ],
};
