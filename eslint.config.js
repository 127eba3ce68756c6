import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const FOLDERS = [
  ...['app', 'components', 'contexts', 'domain', 'hooks', 'server', 'services', 'theme'],
  ...['bench', 'dev', 'tests'],
];
const REACT = { regex: '^@?(react|expo)', message: 'This layer also runs without React or Expo.' };
const NODE = { regex: '^node:', message: 'This layer runs on the phone.' };
const ADAPTERS = { regex: 'device/expo/', message: 'Only entry points import the adapters.' };
const PARENT = { regex: '^\\.\\./', message: 'Import from another folder with @/.' };

function layer(folder, mayImport, alsoBarred = [NODE, ADAPTERS]) {
  const barred = FOLDERS.filter((name) => !folder.startsWith(name) && !mayImport.includes(name));
  const wrongWay = {
    regex: `^@/(${barred.join('|')})/`,
    message: `${folder}/ may import only: ${mayImport.join(', ') || 'itself'}.`,
  };
  return {
    files: [`${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [wrongWay, PARENT, ...alsoBarred] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/data', 'bench/out', 'test-results']),
  expo,
  {
    // The type checker covers these, at a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  layer('app', ['components', 'contexts', 'domain', 'hooks', 'theme']),
  layer('components', ['domain', 'theme']),
  layer('hooks', ['contexts', 'domain', 'services']),
  layer('contexts', ['domain', 'services']),
  layer('services', ['domain'], [REACT, NODE, ADAPTERS]),
  layer('services/device/expo', ['domain', 'theme'], [NODE]),
  layer('theme', []),
  layer('domain', [], [REACT, NODE]),
  layer('server', ['domain'], [REACT]),
  {
    // Node, Chromium and the type checker all have these. A phone does not.
    files: ['{app,components,contexts,domain,hooks,services}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'throwIfAborted' },
      ],
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'Buffer'],
    },
  },
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '/(dev|tests|bench)/' }] }] },
  },
]);
