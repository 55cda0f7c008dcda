const untranspiledPackages = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  };
}

// The device time zone of every test.
process.env.TZ = 'Europe/Ljubljana';

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
