import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];

/** Forbids the source in `directory` to import the listed workspaces or module patterns. */
function restrictImports(directory, workspaces, modulePatterns = []) {
  const names = workspaces.join('|');
  const message = `${directory}/ must not import this module: see docs/architecture.md.`;
  const patterns = [`^(@ferngate/|(\\.\\./)+)(${names})(-app)?(/|$)`, ...modulePatterns];
  return {
    files: [`${directory}/**`],
    ignores: [...TEST_FILES, '**/*.config.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: patterns.map((regex) => ({ regex, message })) },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '**/test-results/',
    'frontend/{android,ios}/',
  ]),
  { files: ['frontend/**', 'dev/app/**'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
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
    files: ['frontend/**', 'domain/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'] },
  },
  restrictImports(
    'domain',
    ['frontend', 'backend', 'dev', 'bench', 'e2e'],
    ['^node:', '^@/', '^react']
  ),
  restrictImports('frontend', ['backend', 'dev', 'bench', 'e2e'], ['^node:']),
  restrictImports('backend', ['frontend', 'dev', 'bench', 'e2e'], ['^@/'])
);
