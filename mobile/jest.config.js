const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.js'],
  // The Node build of axios, so that screens talk to a real server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [
    '/node_modules/(?!(@react-native|react-native|expo|@expo|@react-navigation|standard-navigation))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 120_000,
  maxWorkers: '50%',
};
