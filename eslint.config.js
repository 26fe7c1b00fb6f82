import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const SHIPPED = ['./src', './core', './server', './plugins', './App.js', './index.js'];
const VIEWS = ['./src/navigation', './src/screens', './src/components', './src/hooks'];
const STORAGE = ['./src/api', './src/database'];
const LOGIC = ['./src/sync', './src/transfer'];

/** Imports run one way: each zone's `target` may not import `from`. */
const ZONES = [
  { target: SHIPPED, from: ['./dev', './test'] },
  { target: './core', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: VIEWS, from: [...STORAGE, ...LOGIC] },
  { target: ['./src/components', './src/hooks'], from: ['./src/screens', './src/navigation'] },
  { target: './src/store', from: VIEWS },
  { target: [...STORAGE, ...LOGIC], from: [...VIEWS, './src/store'] },
  { target: STORAGE, from: LOGIC },
  { target: './server/routes', from: './server/database' },
  { target: './server/services', from: './server/routes' },
  { target: './server/database', from: ['./server/routes', './server/services'] },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      'no-console': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'plugins/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/**'], rules: { 'no-console': 'off' } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
]);
