import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const tooling = {
  regex: '^\\..*/(dev|test|bench)/',
  message: 'Shipped code never imports tooling.',
};
const apps = {
  regex: '^@hansojeol/(mobile|server)|^\\..*/(apps|mobile|server)/',
  message: 'Share code through packages/.',
};
const nativeOnly = {
  regex:
    '^(@notifee|@dr\\.pogodin|@react-native-(seoul|clipboard|community))/|^react-native-(mmkv|share|webview|config|bootsplash|modal-datetime-picker)$|^\\..*/native/',
  message: 'Only src/native imports this; everything else takes it from the services.',
};
const plumbing = {
  regex: '^axios|/api/httpBackend$|/store/(disk|sync)/',
  message: 'Screens read selectors and dispatch actions.',
};
const io = { regex: '^node:', message: 'This package also runs on the phone.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'test-results', 'apps/mobile/{android,ios,vendor}']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', '**/*.tsx', 'apps/server/src/editor/desk/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['apps/**'], tooling, apps),
  forbid(['packages/**'], tooling, apps),
  forbid(['packages/{study,design}/**'], tooling, apps, io),
  forbid(['apps/mobile/src/!(native)/**', 'apps/mobile/src/*.tsx'], tooling, apps, nativeOnly),
  forbid(['apps/mobile/src/{screens,components}/**'], tooling, apps, nativeOnly, plumbing),
  {
    // Node has these and Hermes does not, so no test would notice.
    files: ['apps/mobile/src/**', 'packages/{study,design}/**'],
    rules: {
      'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone', 'Buffer', 'process'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'isWellFormed', 'toWellFormed'].map(property => ({ property })),
        ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
        ...['timeout', 'any'].map(property => ({ object: 'AbortSignal', property })),
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map(
          property => ({ object: 'Intl', property }),
        ),
        { property: 'localeCompare', message: 'It is very slow on Hermes.' },
      ],
    },
  },
);
