const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'server',
    'src/api/generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescriptEslint.configs.recommendedTypeChecked.map(({ plugins, ...config }) => config),
    ],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript performs these checks.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'Import by subpath: the package root bundles every font.',
            },
          ],
          patterns: [
            {
              group: ['**/dev', '**/dev/**', '**/e2e/**', '@test/*'],
              message: 'Production code must not import development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{api,store,utils}/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: './src',
              from: ['./src/components', './src/hooks', './src/navigation', './src/screens'],
              message: 'The data layer must not import the user interface.',
            },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.disableTypeChecked] },
  // Playwright's fixtures call a function named `use` and need a destructured first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Node evaluates this file, so Metro's rules for inlining variables do not apply.
  { files: ['app.config.ts'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  prettierConfig,
]);
