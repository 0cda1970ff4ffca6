export default {
  testMatch: ['<rootDir>/test/**/*.test.js'],
  transform: { '/backend/src/.+\\.js$': '@swc/jest' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  globalSetup: '<rootDir>/test/support/make-template.js',
  setupFiles: ['<rootDir>/test/support/seed-properties.js'],
  testTimeout: 120_000,
  maxWorkers: '75%',
  workerIdleMemoryLimit: '1GB',
};
