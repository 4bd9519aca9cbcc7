const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'e2e/**/*.spec.ts', 'e2e/**/*.capture.ts'];

/** Forbids files in the `targets` directories of src/ to import from the `sources` directories. */
const forbidImports = (targets, sources) => ({
  target: targets.map((directory) => `./src/${directory}`),
  from: sources.map((directory) => `./src/${directory}`),
});

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', '.local/', 'captures/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // TypeScript checks these, and they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './e2e'] },
            {
              target: ['./src/!(platform)/**', './src/*.tsx', './src/platform/*.*'],
              from: './src/platform/native',
            },
            forbidImports(['components', 'hooks'], ['screens']),
            forbidImports(['services', 'stores'], ['screens', 'components', 'hooks']),
            forbidImports(['domain', 'utils'], ['screens', 'components', 'hooks', 'stores']),
            // Domain rules take the API's record types and limits, and no other service.
            { ...forbidImports(['domain', 'utils'], ['services']), except: ['./api'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      // Playwright's fixture callback is named `use`, which this rule takes for React's hook.
      'react-hooks/rules-of-hooks': 'off',
      // This code runs in Node, so Metro does not have to inline its variables.
      'expo/no-dynamic-env-var': 'off',
    },
  },
]);
