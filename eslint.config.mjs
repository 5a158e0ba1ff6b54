import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const SOURCE_FILES = ['{src,modules,desktop,server,dev,scripts}/**/*.{ts,tsx}', 'index.tsx'];

export default defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.cache', '**/.expo', '**/.build', 'test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptConfigs.recommended] },
  {
    // The type checker and dependency-cruiser resolve imports; these rules would parse them again.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
]);
