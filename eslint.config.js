const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The directories that each shipped directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features', 'components'],
  features: ['components', 'hooks', 'constants', 'firebase', 'platform', 'i18n', 'domain'],
  components: ['hooks', 'constants', 'firebase', 'platform', 'i18n', 'domain'],
  hooks: ['constants', 'firebase', 'platform', 'i18n', 'domain'],
  firebase: ['domain'],
  platform: ['domain'],
  constants: ['domain'],
  i18n: ['domain'],
  functions: ['domain', 'i18n'],
  domain: [],
};
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), ...UNSHIPPED_DIRECTORIES];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./${directory}`,
  from: ALL_DIRECTORIES.filter(
    (other) => other !== directory && !allowedDirectories.includes(other),
  ).map((other) => `./${other}`),
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/lib',
    '**/.expo',
    'screenshots',
    'test-results',
    'playwright-report',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks the same, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importZones,
            {
              target: './index.tsx',
              from: UNSHIPPED_DIRECTORIES.map((directory) => `./${directory}`),
            },
          ],
        },
      ],
    },
  },
  {
    ignores: [...TEST_FILES, 'firebase/**', 'functions/**', 'dev/**', 'bench/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?firebase([/-]|$)',
              message: 'In the app, only firebase/ imports the Firebase SDK.',
            },
          ],
        },
      ],
    },
  },
]);
