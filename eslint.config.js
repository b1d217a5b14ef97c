const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**/*.{ts,tsx}'];
const FEATURE_NAMES = readdirSync('src/features');

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|tests|benchmarks)/',
  message: 'Production code must not import dev/, tests/ or benchmarks/.',
};
const SERVICE_IMPORTS = {
  regex:
    '^(firebase|@react-native-community/netinfo|react-native-background-actions|' +
    'expo-(?!font|linear-gradient|status-bar|splash-screen))',
  message: 'Only src/shared/services imports Firebase or a device-capability module.',
};
const FEATURE_IMPORTS = {
  regex: `^(\\.\\./)+(features/)?(${FEATURE_NAMES.join('|')})/`,
  message: 'A feature must not import another feature. Move the shared part to src/shared.',
};
const IO_IMPORTS = {
  regex: '^(node:|firebase|react|expo)|/(src|functions)/',
  message: 'domain/ is pure: it has no I/O and imports neither the app nor the server.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dist', 'test-results', '**/lib', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index*.ts', 'functions/src/**', 'scripts/**'], [DEV_IMPORTS]),
  restrictImports(['App.tsx', 'src/**'], [DEV_IMPORTS, SERVICE_IMPORTS]),
  restrictImports(['src/shared/services/**'], [DEV_IMPORTS]),
  restrictImports(['src/features/**'], [DEV_IMPORTS, SERVICE_IMPORTS, FEATURE_IMPORTS]),
  restrictImports(['domain/**'], [DEV_IMPORTS, IO_IMPORTS]),
]);
