import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['test/**', '**/__tests__/**'];

/** Node and the browser have these, so no test fails on them, but the phone's engine may not. */
const message = 'Do not rely on this API: Hermes may lack it.';
const missingGlobals = ['crypto', 'document', 'localStorage', 'location'];
const missingMethods = [
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'toReversed',
  'toSorted',
  'toSpliced',
];
const missingProperties = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'union', allowObjects: ['z'] },
  ...missingMethods.map(property => ({ property })),
];

export default defineConfig(
  // tools/figure has its own dependencies and its own lint command.
  globalIgnores(['.artifacts', '.cache', '**/.expo', 'android', 'ios', 'tools/figure']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      // tsc and dependency-cruiser resolve imports already, and these rules parse node_modules.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      complexity: ['error', 15],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 120, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...testFiles, '**/*.d.ts'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', ...missingGlobals.map(name => ({ name, message }))],
      'no-restricted-properties': ['error', ...missingProperties.map(api => ({ ...api, message }))],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: 'Import date-fns/<function>: Metro bundles all of a barrel.',
            },
            {
              name: 'lucide-react-native',
              message: 'Import lucide-react-native/icons/<name>: Metro bundles all of a barrel.',
              allowTypeImports: true,
            },
          ],
          patterns: [
            { group: ['../*'], message: 'Use the @/ alias outside the current directory.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ExportDefaultDeclaration', message: 'Use a named export.' },
        {
          // An iterator helper, such as `map.values().filter()`.
          selector:
            'MemberExpression[property.name=/^(every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
          message,
        },
      ],
    },
  },
  {
    // tsc checks the source alone, so nothing else finds an undefined name in a test.
    files: testFiles,
    languageOptions: { globals: { ...globals.jest, ...globals.node, ...globals.browser } },
    rules: { 'no-undef': 'error' },
  },
  {
    // Catalog files are lists of data, and module augmentation needs interfaces.
    files: ['src/content/**', '**/*.d.ts'],
    rules: {
      'max-lines': 'off',
      '@typescript-eslint/consistent-type-definitions': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '.dependency-cruiser.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
