import reactNative from '@react-native/eslint-config/flat';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

const typeScriptFiles = ['**/*.{ts,tsx,mts}'];
const tests = ['**/*.{test,spec}.{ts,tsx}', '**/__mocks__/**'];
const testSupport = ['**/testing/**', 'app/jest*', 'app/jest/**'];
const phoneCode = ['app/App.tsx', '{app,domain}/src/**/*.{ts,tsx}'];
const webTwins = ['**/*.web.{ts,tsx}'];

const baseFeatures = ['accounts', 'events', 'moderation', 'payments', 'venues'];
const upperFeatures = [
  'analytics',
  'chat',
  'displays',
  'library',
  'orders',
  'queue',
  'shoutouts',
  'vip',
];

const domGlobals = [
  'document',
  'history',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
].map(name => ({name, message: 'The DOM belongs in a .web twin.'}));

const notInHermes = 'Hermes lacks this, so it would crash on a phone.';
const hermesGlobalGaps = ['Buffer', 'crypto', 'structuredClone'].map(name => ({
  name,
  message: notInHermes,
}));
const hermesPropertyGaps = [
  {property: 'randomUUID'},
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({object: 'Intl', property})),
].map(gap => ({...gap, message: notInHermes}));

const colour = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

/** Keeps the given server folders from importing values of the given features. */
const forbidImports = (folders, features) => ({
  files: folders.map(folder => `server/src/${folder}/**`),
  ignores: [...tests, ...testSupport],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${features.join('|')})(/|$)`,
            allowTypeImports: true,
            message: 'Imports point one way: let that feature register a hook.',
          },
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    'app/{android,ios,vendor}',
    '{data,demo-data,test-results}',
  ]),
  {basePath: 'app', extends: [reactNative]},
  {
    files: typeScriptFiles,
    extends: [typescript.configs.recommended],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx'],
          extensionAlias: {'.js': ['.ts', '.js']},
        }),
      ],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      eqeqeq: ['error', 'smart'],
      // A lazily loaded screen may import the navigator that loads it.
      'import-x/no-cycle': [
        'error',
        {ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true},
      ],
      'max-lines': ['error', 300],
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {parserOptions: {requireConfigFile: false}},
    rules: {'no-unused-vars': 'error', eqeqeq: ['error', 'smart']},
  },
  forbidImports(baseFeatures, upperFeatures),
  forbidImports(['platform'], [...baseFeatures, ...upperFeatures]),
  {
    files: phoneCode,
    ignores: [...tests, ...testSupport, ...webTwins],
    rules: {
      'no-restricted-globals': ['error', ...domGlobals, ...hermesGlobalGaps],
      'no-restricted-properties': ['error', ...hermesPropertyGaps],
    },
  },
  {
    files: ['app/App.tsx', 'app/src/**/*.{ts,tsx}'],
    ignores: [...tests, 'app/src/{assets,constants}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${colour}], TemplateElement[value.raw=${colour}]`,
          message: 'Take colours from the tokens in constants/.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
    },
  },
  {
    // Metro loads a module lazily, and Jest mocks one, only through require.
    files: ['app/**'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['app/jest/**'], languageOptions: {globals: {jest: 'readonly'}}},
);
