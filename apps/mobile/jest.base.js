const ES_ONLY = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@material',
  'standard-navigation'
];

/** The app under one of jest-expo's presets. */
module.exports = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/device.tsx'],
  testMatch: ['<rootDir>/test/**/*.spec.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_ONLY.join('|')})`]
});
