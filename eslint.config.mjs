import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import imports, { createNodeResolver } from 'eslint-plugin-import-x';
import prettier from 'eslint-plugin-prettier/recommended';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const ROOT = import.meta.dirname;
const TESTS = ['**/*.spec.{ts,tsx}', '**/test/**'];

/** The server's folders, from the bottom up. Every other folder is a feature, and sits where the `*` is. */
const SERVER_LAYERS = [
  ['config'],
  ['shared'],
  ['common'],
  ['store'],
  ['commands', 'upgrade'],
  ['access'],
  '*',
  ['demo'],
  ['app.module.ts'],
  ['app.ts'],
  ['cli'],
  ['main.ts']
];
const WORKSPACE_LAYERS = [['packages/domain'], ['packages/sync', 'packages/fake'], ['apps/server', 'apps/mobile']];

function serverLayers() {
  const features = readdirSync(join(ROOT, 'apps/server/src')).filter((name) => !SERVER_LAYERS.flat().includes(name));
  return SERVER_LAYERS.map((layer) => (layer === '*' ? features : layer).map((name) => `apps/server/src/${name}`));
}

/** Each part may import only from the layers below its own, which also rules out any cycle between parts. */
const downwardOnly = (layers) =>
  layers.flatMap((layer, height) =>
    layer.flatMap((target) => {
      const from = layers
        .slice(height)
        .flat()
        .filter((other) => other !== target);
      return from.length ? [{ target, from, message: 'Imports point down only: see docs/architecture.md.' }] : [];
    })
  );

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });
const frameworks = ['node:*', 'react', 'react-native', 'expo*', '@nestjs/*'];

export default ts.config(
  { ignores: ['**/dist', '**/.expo', '.cache', 'data', 'data-demo', 'apps/mobile/{android,ios}', '**/expo-env.d.ts'] },
  js.configs.recommended,
  ts.configs.recommended,
  prettier,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ObjectExpression > SpreadElement > ObjectExpression',
          message: 'Write these properties in the outer object.'
        }
      ]
    }
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{packages/*,apps/server}/src/**/*.ts', 'apps/mobile/**/*.{ts,tsx}', 'bench/server/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: ROOT } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error'
    }
  },
  {
    files: ['apps/mobile/**'],
    languageOptions: { globals: globals.browser },
    plugins: { 'react-hooks': hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': imports },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })]
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: ROOT, zones: [...downwardOnly(WORKSPACE_LAYERS), ...downwardOnly(serverLayers())] }
      ]
    }
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: TESTS,
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] }
  },
  { files: ['packages/*/src/**'], ignores: TESTS, rules: forbid(...frameworks) }
);
