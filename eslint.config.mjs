import js from '@eslint/js';
import prettier from 'eslint-plugin-prettier/recommended';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });
const frameworks = ['node:*', 'react', 'react-native', 'expo*', '@nestjs/*'];

export default ts.config(
  { ignores: ['**/dist', '**/.expo', '.cache', 'data', 'data-demo', 'apps/mobile/{android,ios}', '**/expo-env.d.ts'] },
  js.configs.recommended,
  ts.configs.recommended,
  prettier,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] }
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/mobile/**'],
    languageOptions: { globals: globals.browser },
    plugins: { 'react-hooks': hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  // Imports point one way: apps → sync, fake → domain.
  { files: ['packages/domain/src/**'], ignores: ['**/*.spec.ts'], rules: forbid(...frameworks, '@ovens/*') },
  {
    files: ['packages/{sync,fake}/src/**'],
    ignores: ['**/*.spec.ts'],
    rules: forbid(...frameworks, '@ovens/sync', '@ovens/fake')
  }
);
