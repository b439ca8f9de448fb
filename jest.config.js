const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/setup/nativeLibraries.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first route test compiles the whole app when the Babel cache is cold.
  testTimeout: 180_000,
};
