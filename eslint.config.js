import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import jsdoc from 'eslint-plugin-jsdoc';
import globals from 'globals';

const APP = ['App.js', 'index*.js', 'src/**'];
const NODE = ['server/**', 'scripts/**', 'bench/**', 'tests/**', '*.config.*', '**/*.test.js'];

const OLD_SYNTAX = ['ForInStatement', 'LabeledStatement', 'WithStatement'];

/** Jest and Chromium have these, so no test would notice that a phone does not. */
const NOT_ON_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted)$/]',
  'MemberExpression[object.name=/^(AbortSignal|crypto)$/]',
  'MemberExpression[object.name=Intl][property.name!=/^(DateTimeFormat|NumberFormat|Collator)$/]',
  'Identifier[name=/^(structuredClone|TextDecoder)$/]',
].map((selector) => ({ selector, message: 'Hermes, the engine on phones, lacks this.' }));

/** The build lowers syntax for the oldest supported browsers, but cannot supply these. */
const NOT_IN_OLD_BROWSERS = [
  'Literal[regex.pattern=/\\(\\?<[=!]/]',
  'MemberExpression[property.name=/^(toReversed|toSpliced|withResolvers|isSubsetOf)$/]',
].map((selector) => ({ selector, message: 'Chrome 93 or Safari 15.4 lacks this.' }));

/** Forbids imports from the named top-level folders, to keep the layers pointing one way. */
const neverImports = (files, folders, packages = []) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(\\.\\./)+(${folders.join('|')})/` },
          ...packages.map((regex) => ({ regex })),
        ],
      },
    ],
  },
});

export default [
  { ignores: ['dist', 'data', 'android', 'ios', 'coverage', '.cache', 'screenshots'] },
  plugins.stylistic,
  plugins.importX,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.base.recommended,
  ...configs.react.recommended,
  jsdoc.configs['flat/recommended-error'],
  prettier,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      globals: globals['shared-node-browser'],
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: '19' } },
    rules: {
      // A JSDoc line says what a function is for. There are no types to list.
      'jsdoc/require-jsdoc': 'off',
      'jsdoc/require-param': 'off',
      'jsdoc/require-returns': 'off',
      'jsdoc/require-yields': 'off',
      // Airbnb bans these for the sake of old browsers, and queues and transactions need them.
      'no-restricted-syntax': ['error', ...OLD_SYNTAX],
      'no-await-in-loop': 'off',
      'no-param-reassign': ['error', { props: false }],
      // Styles stand at the foot of a component's file.
      'no-use-before-define': ['error', { variables: false }],
      'import-x/prefer-default-export': 'off',
      // Node does not find a folder's index.js by itself.
      'import-x/no-useless-path-segments': ['error', { noUselessIndex: false }],
      'import-x/extensions': ['error', 'ignorePackages'],
      // The app's libraries are development dependencies, so that the server installs without them.
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: true }],
      'react/function-component-definition': [
        'error',
        { namedComponents: 'arrow-function', unnamedComponents: 'arrow-function' },
      ],
      'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
      'react/jsx-props-no-spreading': 'off',
      'react/jsx-uses-react': 'off',
      'react/prop-types': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/require-default-props': 'off',
    },
  },
  {
    // Bundlers choose a file's .web.js twin only when the import has no extension.
    files: [...APP, 'tests/support/phone/**', 'tests/phone/**'],
    languageOptions: { globals: { __DEV__: 'readonly', requestAnimationFrame: 'readonly' } },
    rules: { 'import-x/extensions': 'off' },
  },
  {
    files: [...APP, 'domain/**'],
    ignores: ['**/*.web.js', '**/*.test.js'],
    rules: {
      'no-restricted-syntax': ['error', ...OLD_SYNTAX, ...NOT_ON_HERMES, ...NOT_IN_OLD_BROWSERS],
    },
  },
  { files: NODE, languageOptions: { globals: globals.node } },
  {
    files: ['**/*.web.js', 'tests/support/{browser,webkit}/**', 'tests/browser/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['tests/support/phone/**', 'tests/phone/**', '**/*.phone.test.js'],
    languageOptions: { globals: globals.jest },
  },
  { files: ['scripts/**', 'bench/**', 'server/cli.js'], rules: { 'no-console': 'off' } },
  {
    files: ['server/**', 'domain/**'],
    ignores: ['**/*.test.js'],
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  neverImports(APP, ['server']),
  neverImports(['src/api/**', 'src/device/**'], ['server', 'screens', 'components', 'navigation']),
  neverImports(
    ['src/services/**'],
    ['server', 'screens', 'components', 'navigation', 'redux'],
    ['^react(-redux|-native)?$'],
  ),
  neverImports(['src/components/**'], ['server', 'screens']),
  neverImports(['server/**'], ['src']),
  neverImports(['domain/**'], ['src', 'server'], ['^node:', '^react']),
];
