module.exports = {
  projects: ['ios', 'android'].map((os) => ({
    preset: `jest-expo/${os}`,
    displayName: os,
    testMatch: ['<rootDir>/{app,src,scripts,modules,test}/**/*.test.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Phones bundle the source; the prebuilt copy was compiled for Reanimated 2.
      '^react-native-draggable-flatlist$': '<rootDir>/node_modules/react-native-draggable-flatlist/src',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/mock-ui.js',
      '<rootDir>/test/mock-device.js',
    ],
  })),
  globalSetup: '<rootDir>/test/time-zone.js',
  testTimeout: 120000,
};
