const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: { '\\.ts$': '@swc/jest' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,dev,bench}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.server\\.test\\.ts$'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: [
        '<rootDir>/{functions/src,test}/**/*.test.ts',
        '<rootDir>/dev/**/*.server.test.ts',
      ],
      setupFiles: ['<rootDir>/test/server/setUpEnvironment.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/indexes/checkServerQueries.ts'],
    },
    ...require('./test/app/jestProjects'),
  ],
};
