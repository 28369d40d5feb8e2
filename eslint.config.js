import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const NOT_FEATURES = ['platform', 'cli', 'demo'];
const FEATURES = readdirSync(new URL('server/src', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !NOT_FEATURES.includes(entry.name))
  .map(({ name }) => `server/src/${name}`);

const zones = [
  { target: 'contract', from: ['server', 'mobile'], message: 'The contract stands alone.' },
  { target: 'mobile', from: 'server', message: 'The app and the server share only the contract.' },
  { target: 'server', from: 'mobile', message: 'The app and the server share only the contract.' },
  { target: 'server/src/platform', from: FEATURES, message: 'The platform knows no feature.' },
  {
    target: [...FEATURES, 'server/src/platform'],
    from: ['server/src/cli', 'server/src/demo'],
    message: 'Nothing depends on the command or the demo.',
  },
  ...FEATURES.map((feature) => ({
    target: [...FEATURES.filter((other) => other !== feature), 'server/src/cli', 'server/src/demo'],
    from: feature,
    except: ['./index.ts'],
    message: 'Import another feature through its index.ts.',
  })),
];

export default tseslint.config(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'mobile/android/',
      'mobile/ios/',
      'test-results/',
      '**/*.d.ts',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['server/src/**', 'contract/src/**'],
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
