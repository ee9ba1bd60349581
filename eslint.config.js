import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['{domain,backend,mobile}/src/**/*.{ts,tsx}'];
const EXTENSIONS = ['.ts', '.tsx', '.js'];

/** A folder imports only from those after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'notifications',
  'components',
  'hooks',
  'stores',
  'utils',
  'session',
  'sync',
  'services',
  'theme',
];

const HIDDEN_EFFECTS = [
  ':not(ExpressionStatement, ForStatement) > :matches(AssignmentExpression, UpdateExpression)',
  'UnaryExpression[operator="void"] > :not(CallExpression, ChainExpression)',
  ':matches(IfStatement, ConditionalExpression, WhileStatement) > .test:has(CallExpression[callee.property.name=/^(push|pop|shift|unshift|splice|add|set|delete|clear)$/])',
];

const upwardImports = (root, layers) =>
  layers.flatMap((layer, index) =>
    layers.slice(0, index).map((above) => ({
      target: `${root}/${layer}`,
      from: `${root}/${above}`,
      // The table of routes imports nothing of the app's, and every layer needs it.
      except: above === 'navigation' ? ['./routes.ts'] : [],
      message: 'Imports run one way: see docs/architecture.md.',
    })),
  );

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default tseslint.config(
  { ignores: ['**/dist/', 'mobile/{android,ios,.expo}/', 'test-results/', '.dev/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-extraneous-dependencies': ['error', { includeTypes: true }],
      'import-x/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      eqeqeq: 'error',
    },
  },
  {
    files: SOURCE,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/unbound-method': 'off',
      'no-multi-assign': 'error',
      'no-nested-ternary': 'error',
      'no-sequences': ['error', { allowInParentheses: false }],
      'no-restricted-syntax': [
        'error',
        ...HIDDEN_EFFECTS.map((selector) => ({ selector, message: 'Give this side effect a statement of its own.' })),
      ],
      'import-x/no-extraneous-dependencies': ['error', { includeTypes: true, devDependencies: false }],
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] } },
  { files: ['mobile/src/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['mobile/*.js', 'mobile/test/screens/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/test/screens/**'], languageOptions: { globals: globals.jest } },
  forbid(['domain/src/**'], ['node:*', 'react*'], 'The rules are plain TypeScript, with no I/O.'),
  forbid(['mobile/src/sync/**'], ['react', 'react-native*', 'expo*'], 'Sync must run in Node.'),
  {
    files: SOURCE,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: upwardImports('mobile/src', APP_LAYERS) }] },
  },
);
