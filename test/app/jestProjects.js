const APP_DIRECTORIES = 'components,constants,features,firebase,hooks,i18n,platform';

/** Name prefixes of the packages that ship untranspiled code or ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@?firebase',
  'victory',
  'd3-',
  'internmap',
];

function createProject(platform) {
  // Watch plugins are a global option, which a project cannot have.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: [`<rootDir>/{${APP_DIRECTORIES}}/**/*.test.{ts,tsx}`],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    testPathIgnorePatterns: ['<rootDir>/firebase/sdk/'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Metro uses this entry. Jest would pick the precompiled one, which has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/setUpNativeEnvironment.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/failOnConsoleOutput.ts'],
  };
}

/** The app's Firebase clients, run against the emulators. */
const sdkProject = {
  displayName: 'sdk',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/firebase/sdk/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  setupFiles: ['<rootDir>/test/server/setUpEnvironment.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = [sdkProject, createProject('ios'), createProject('android')];
