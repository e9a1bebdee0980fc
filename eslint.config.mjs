import stylistic from '@stylistic/eslint-plugin';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { featureImports } from './scripts/feature-imports.mjs';

const BLOCKS = ['if', 'for', 'while', 'switch', 'try', 'function'];
const APP = 'apps/mobile/src';

const ban = (regex, message) => ({ regex, message });

const APP_BANS = [
  ban('^\\.', 'Import through the @/ alias.'),
  ban(
    '^lucide-react-native$',
    'Import each icon from lucide-react-native/icons/.'
  ),
  ban('^@shooting/(server|testing|tools)', 'The app imports packages only.')
].map(entry => ({
  ...entry,
  allowTypeImports: entry.regex.includes('lucide')
}));
const NO_ROUTES = ban(
  '^@/navigation/',
  'Routes import screens, never the reverse.'
);
const NO_FEATURES = ban(
  '^@/(features|providers)/',
  'Shared code must not know a feature.'
);
const NO_STORE = ban(
  '^@/store/(?!catalogue$)|\\.repository$',
  'Views reach stored data through a hook.'
);
const NO_VIEWS = ban(
  '/(screens|components|hooks)/',
  'A repository knows no view or hook.'
);
const NO_TESTING = ban(
  '^@shooting/testing',
  'Samples and fakes stay out of the product.'
);
const NO_PLATFORM = ban(
  '^(node:|react|expo|@shooting/(server|tools|mobile))',
  'Packages are plain TypeScript that the phone and the server both run.'
);

/** A later block replaces the whole rule, so each layer lists all of its bans. */
function layer(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }]
    }
  };
}

const MISSING_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' }))
].map(entry => ({ ...entry, message: 'Not available on Hermes.' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-*/',
    '**/.expo/',
    '**/.cache/',
    '**/test-results/',
    'apps/mobile/{android,ios}/',
    'data/'
  ]),
  expo,
  {
    plugins: { '@stylistic': stylistic },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      react: { version: '19' },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: `${import.meta.dirname}/apps/mobile/tsconfig.json`
        }
      }
    },
    rules: {
      curly: ['error', 'all'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-namespace': 'error',
      // The type checker covers these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@stylistic/padding-line-between-statements': [
        'error',
        { blankLine: 'always', prev: '*', next: [...BLOCKS, 'return'] },
        { blankLine: 'always', prev: BLOCKS, next: '*' }
      ]
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign(
        {},
        ...typescript.configs.recommended.map(config => config.rules)
      ),
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' }
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true }
      ]
    }
  },
  {
    files: [`${APP}/**`, 'packages/*/src/**'],
    rules: {
      'import/no-default-export': 'error',
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES]
    }
  },
  {
    // Playwright's fixtures call a function named `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' }
  },
  {
    files: [`${APP}/features/**`],
    plugins: { app: { rules: { 'feature-imports': featureImports } } },
    rules: { 'app/feature-imports': 'error' }
  },
  layer(['packages/*/src/**'], [NO_PLATFORM, NO_TESTING]),
  layer(
    ['packages/domain/src/**'],
    [NO_PLATFORM, ban('^@shooting/', 'The domain depends on no other package.')]
  ),
  layer(
    ['packages/domain/src/schemas/**'],
    [
      NO_PLATFORM,
      ban(
        '^@shooting/|^\\.\\./(?!(dates|disciplines|sessions)/|[^/]+$)',
        'Schemas import no feature.'
      )
    ]
  ),
  layer(
    ['packages/sync/src/**'],
    [
      NO_PLATFORM,
      ban(
        '^@shooting/(?!domain/(changes/|migrations/|schemas/(fields|kinds)$|(json|kind-rules|sorted)$))',
        'The sync knows no rule of shooting. A kind gives its own in kind-rules.'
      )
    ]
  ),
  layer(
    ['apps/server/src/**'],
    [
      NO_TESTING,
      ban('^@shooting/(tools|mobile)', 'The server imports packages only.')
    ]
  ),
  layer([`${APP}/**`], APP_BANS),
  layer([`${APP}/features/**`], [...APP_BANS, NO_ROUTES]),
  layer(
    [`${APP}/features/*/{screens,components}/**`],
    [...APP_BANS, NO_ROUTES, NO_STORE]
  ),
  layer(
    [`${APP}/features/**/*.repository.ts`],
    [...APP_BANS, NO_ROUTES, NO_VIEWS]
  ),
  layer(
    [`${APP}/{components,lib,locales,platform,store,theme}/**`],
    [...APP_BANS, NO_ROUTES, NO_FEATURES]
  )
);
