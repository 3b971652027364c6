import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-plugin-prettier/recommended'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const tests = ['**/__tests__/**', 'e2e/**', 'jest.setup.ts']

// Top to bottom: a folder imports only from those after it.
const layers = [
  ['app', 'components', 'hooks', 'stores', 'lib', 'constants'].map(
    (name) => `./src/${name}`,
  ),
  ['./server/src/feed', './server/src/db'],
]
const zones = [
  ...layers.flatMap((folders) =>
    folders.slice(1).map((target, index) => ({
      target,
      from: folders.slice(0, index + 1),
    })),
  ),
  { target: './core', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  // The demo's sign-in believes everyone, so the real server must not reach it.
  {
    target: ['./server/src/!(demo)/**', './server/src/!(cli).ts'],
    from: './server/src/demo',
  },
]

export default defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'data']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks these, and ESLint would parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['*.js', '*.mjs', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
])
