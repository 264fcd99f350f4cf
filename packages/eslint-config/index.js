import path from 'node:path';
import js from '@eslint/js';
import { omit } from 'es-toolkit';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import globals from 'globals';

const TEST_FILES = ['**/__tests__/**', 'apps/*/test/**', 'packages/*/test/**'];

const BROWSER_FILES = [
  'dev/entry/browser*.js',
  'benchmarks/{measureScreens,pageProbes}.js',
  'test/screenshots/capture.js',
];

const DEV_IMPORTS = { group: ['**/dev/**', '@ramplight/dev'], message: 'Production code cannot import from dev/.' };
const FIREBASE_IMPORTS = { group: ['firebase/*'], message: 'Only lib/api/ and firebase/ use the Firebase SDK.' };
const NODE_IMPORTS = { group: ['node:*'], message: 'Node modules exist under Jest, but not on a phone.' };
const SCREEN_IMPORTS = { group: ['**/screens/**', '**/navigation/**'], message: 'Imports run from screens down.' };
const VIEW_IMPORTS = { group: ['**/components/**'], message: 'Imports run from components down.' };
const HOOK_IMPORTS = { group: ['**/hooks/**', '**/stores/**'], message: 'Imports run from hooks down.' };
const FRAMEWORK_IMPORTS = { group: ['firebase*', 'react*', 'node:*', '**/apps/**'], message: 'The domain is pure.' };

/** Each entry is [importing directory, directory that it must not import from], relative to the repository root. */
const FORBIDDEN_DIRECTIONS = [
  ['dev', 'test', { except: ['fakes'] }],
  ['test/fakes', 'dev'],
  ['test/fakes', 'test', { except: ['fakes'] }],
  ['apps/mobile/components/booking', 'apps/mobile/components/dispatch'],
];

const DIRECTION_OPTIONS = {
  basePath: path.resolve(import.meta.dirname, '../..'),
  zones: FORBIDDEN_DIRECTIONS.map(([target, from, options]) => ({ target, from, ...options })),
};

/** Expo's configuration declares the globals of a browser, such as `document` and `name`, which a phone lacks. */
function omitGlobals({ languageOptions = {}, ...config }) {
  return { ...config, languageOptions: omit(languageOptions, ['globals']) };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', '**/android/', '**/ios/', '**/test-results/'] },
  js.configs.recommended,
  ...expoConfig.map(omitGlobals),
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' }, globals: globals.node },
    // The TypeScript resolver is the one that understands `exports` in package.json. It checks no types.
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: Infinity },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/named': 'error',
      // It takes a quarter of the lint's time, and only the table of operations imports namespaces of this repository.
      'import/namespace': 'off',
      'import/no-restricted-paths': ['error', DIRECTION_OPTIONS],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement:not([openingElement.name.name=/^(Text|Hint)$/]) > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native renders a string only inside Text.',
        },
      ],
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: BROWSER_FILES, languageOptions: { globals: globals.browser } },
  restrictImports(['apps/**', 'packages/**'], []),
  restrictImports(['packages/domain/**'], [FRAMEWORK_IMPORTS]),
  restrictImports(['apps/mobile/{screens,navigation}/**'], [NODE_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(['apps/mobile/components/**'], [NODE_IMPORTS, FIREBASE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['apps/mobile/{hooks,stores}/**'], [NODE_IMPORTS, FIREBASE_IMPORTS, SCREEN_IMPORTS, VIEW_IMPORTS]),
  restrictImports(['apps/mobile/lib/**'], [NODE_IMPORTS, SCREEN_IMPORTS, VIEW_IMPORTS, HOOK_IMPORTS]),
];
