const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: { '\\.ts$': '@swc/jest' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  // Routes load on first render, so with an empty cache a file's first test also transforms the app.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // A worker retains memory from each test file, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1.5GB',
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
