import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const toolConfigFiles = ['**/*.{js,cjs}', '**/vite*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/ios', '**/android', '**/test-results']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['{app,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  // These files belong to no TypeScript project, so rules that need type information cannot run.
  { files: [...testFiles, ...toolConfigFiles], extends: [typescript.configs.disableTypeChecked] },
  { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs' } },
);
