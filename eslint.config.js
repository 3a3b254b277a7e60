const stylistic = require('@stylistic/eslint-plugin')
const {defineConfig} = require('eslint/config')
const expo = require('eslint-config-expo/flat')

// A layer may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'store', 'service', 'analysis', 'data']
const BASE_LAYERS = ['constants', 'styles', 'utility']
const TESTS = ['**/__tests__/**', 'e2e/**', 'test/**']

const FRAMEWORKS = {
  regex: '^(react|expo|@expo|@react-native|zustand|firebase)',
  message: 'This layer is plain TypeScript, shared with scripts and the server.'
}

const layerRule = (layer, above, ...more) => ({
  files: [`src/${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {regex: `^@(${[...above, 'dev', 'test'].join('|')})/`, message: `${layer}/ may not import this layer.`},
          {regex: '^(\\.\\./){2}', message: 'Reach other directories through their alias.'},
          ...more
        ]
      }
    ]
  }
})

const layersAbove = layer => LAYERS.slice(0, LAYERS.indexOf(layer))

module.exports = defineConfig([
  {ignores: ['**/dist/', '**/build/', '**/.expo/', 'test-results/', 'ios/', 'android/', '**/expo-env.d.ts']},
  expo,
  {
    plugins: {'@stylistic': stylistic},
    rules: {
      '@stylistic/jsx-newline': 'error',
      '@stylistic/padding-line-between-statements': [
        'error',
        {blankLine: 'always', prev: ['const', 'let', 'block-like'], next: '*'},
        {blankLine: 'any', prev: ['singleline-const', 'singleline-let'], next: ['const', 'let']},
        {blankLine: 'always', prev: '*', next: 'return'}
      ],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            {pattern: '{react,react-native}', group: 'external', position: 'before'},
            {pattern: `@{${[...LAYERS, ...BASE_LAYERS, 'assets', 'dev', 'test']}}/**`, group: 'internal'}
          ],
          pathGroupsExcludedImportTypes: []
        }
      ],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error'
    }
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', {name: '__DEV__', message: 'The entry point hands in what differs.'}],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map(property => ({property, message: 'Hermes lacks it.'}))
      ]
    }
  },
  ...['navigation', 'screens', 'store', 'service'].map(layer => layerRule(layer, layersAbove(layer))),
  layerRule('components', [...layersAbove('components'), 'store', 'service']),
  ...['analysis', 'data'].map(layer => layerRule(layer, layersAbove(layer), FRAMEWORKS)),
  ...BASE_LAYERS.map(layer => layerRule(layer, LAYERS)),
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  // Playwright's fixtures take a callback named `use`, which is no React hook.
  {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
  // Jest's mock factories have to load their modules lazily.
  {files: TESTS, rules: {'@typescript-eslint/no-require-imports': 'off'}}
])
