import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**'];

const SERVER = {
  regex: '^(\\.\\./)+server/',
  message: 'Only the server imports server code. Share it through domain.',
};
const MOBILE = { regex: '^(@/|(\\.\\./)+mobile/)', message: 'Only the app imports app code. Share it through domain.' };
const NODE = { regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'This code runs on phones, without Node.' };
const IMPURE_PACKAGE = {
  regex: '^(?!\\.|@domain/|(zod|date-fns|@date-fns/tz|uuid)(/|$))',
  message: 'domain does no I/O: it imports only zod, date-fns and uuid.',
};

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  globalIgnores([
    'dist',
    '.cache',
    'data',
    'data-demo',
    'test-results',
    'mobile/{.expo,dist,android,ios,expo-env.d.ts}',
  ]),
  expo,
  {
    rules: {
      // tsc and the bundlers check these, and each would parse every imported package again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Expo's config has registered the plugin, and keeps its own settings for the rules that both name.
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|json)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // A zod schema and its type may share a name; tsc reports real clashes.
      '@typescript-eslint/no-redeclare': 'off',
      'prefer-const': 'error',
    },
  },
  {
    // Only Metro needs each variable spelled out.
    ignores: ['mobile/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['server/**'], rules: forbidImports(MOBILE) },
  { files: ['mobile/**'], rules: { ...forbidImports(SERVER), 'no-console': ['error', { allow: ['warn', 'error'] }] } },
  { files: ['domain/**'], rules: forbidImports(SERVER, MOBILE) },
  {
    files: ['mobile/*/**'],
    ignores: [...TESTS, 'mobile/plugins/**'],
    rules: forbidImports(SERVER, NODE),
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      ...forbidImports(SERVER, MOBILE, IMPURE_PACKAGE),
      'no-restricted-globals': ['error', 'fetch', 'process', 'console', 'WebSocket', 'setTimeout', 'setInterval'],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixtures take an empty pattern and a callback named `use`, which is no React hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's mock factories load their modules with require, above the imports.
      '@typescript-eslint/no-require-imports': 'off',
      'import/first': 'off',
    },
  },
]);
