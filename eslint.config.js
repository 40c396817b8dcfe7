const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];
const PROGRAMS = ['src', 'functions', 'agent', 'gallery', 'domain'];

/** Forbids `program` to import `dev/` or any other program except `domain`. */
function getImportZone(program) {
  const forbidden = ['dev', ...PROGRAMS.filter((other) => other !== program && other !== 'domain')];
  return { target: `./${program}`, from: forbidden.map((directory) => `./${directory}`) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.dev-data', 'test-results', 'screenshots']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      // TypeScript checks named imports, and these rules misreport CommonJS packages.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...PROGRAMS.map(getImportZone), { target: './index.ts', from: './dev' }],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Only src/services imports firebase/*.' }] },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal",
          message: 'React Native accepts a string child only inside <Text>.',
        },
      ],
    },
  },
  {
    files: ['agent/**', 'benchmarks/**', 'dev/**', 'e2e/**', 'functions/**', 'scripts/**'],
    ignores: ['dev/app/**'],
    // These rules concern React and Metro, which Node programs do not use.
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  // Playwright requires a destructured first parameter, even in a fixture that needs no other.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
