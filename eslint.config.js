const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

/** Imports point one way: screens → hooks → store → services → api, and any of them → domain. */
const FORBIDDEN_LAYERS = {
  domain: [...UI_LAYERS, 'store', 'services', 'api', 'theme', 'i18n'],
  api: [...UI_LAYERS, 'store', 'services'],
  services: [...UI_LAYERS, 'store'],
  store: UI_LAYERS,
  documents: ['screens', 'hooks', 'store', 'services', 'api'],
  hooks: ['screens'],
  components: ['screens', 'store', 'api'],
  screens: [],
};

const NO_DEV_CODE = {
  regex: '^(\\.{1,2}/)+(dev|test|e2e|bench)/',
  message: 'Production code does not import development or test code.',
};
const NO_FRAMEWORK = {
  regex: '^(react|expo|@react|@expo|zustand|axios|node:)',
  message: 'The domain is pure: no React, React Native or I/O.',
};

function restrictLayer([layer, forbiddenLayers]) {
  const patterns = [NO_DEV_CODE];
  if (layer === 'domain') patterns.push(NO_FRAMEWORK);
  if (forbiddenLayers.length > 0) {
    patterns.push({
      // The generated schema holds only types, and every layer's records derive from it.
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(?!/schema\\.gen)(/|$)`,
      message: `src/${layer} does not import ${forbiddenLayers.join(', ')}.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const UI_SYNTAX_RESTRICTIONS = [
  {
    selector:
      'JSXText[value=/[A-Za-z\\u0621-\\u064a]/], JSXAttribute[name.name=/^(label|title|message|hint|placeholder|aria-label|accessibilityLabel)$/] > Literal[value=/[a-z]/]',
    message: 'Text that users see comes from a translation.',
  },
  {
    selector:
      'Property[key.name=/^(left|right|(margin|padding|border(Top|Bottom)?)(Left|Right).*)$/]',
    message: 'Use start and end, which mirror in Arabic.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
    message: 'Colours come from the theme.',
  },
];

const NOT_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Node and Chromium have this API, but Hermes may not.' }));

module.exports = defineConfig(
  globalIgnores(['build', 'android', 'ios', 'server', '**/.expo', '**/*.gen.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Stores and services are closures, whose methods never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      // An async function without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      // The type checker covers these, many times faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'process', 'Buffer'],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
    },
  },
  Object.entries(FORBIDDEN_LAYERS).map(restrictLayer),
  {
    files: UI_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...UI_SYNTAX_RESTRICTIONS] },
  },
  {
    // Jest types its matchers and recorded calls as `any`.
    files: TESTS,
    rules: { '@typescript-eslint/no-unsafe-assignment': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  prettierConfig,
);
