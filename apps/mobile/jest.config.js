const UNCOMPILED_PACKAGES = [
  '\\.pnpm',
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@noble',
  '@react-navigation',
  '@shopify',
  'd3-',
  'internmap',
  'its-fine',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'uuid',
  'victory-native'
];

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/tests/support/environment.js',
  // Globals are slow to reach in Jest's sandbox, and the scan reaches Math for each pixel.
  sandboxInjectedGlobals: ['Math'],
  resolver: '<rootDir>/tests/support/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js'
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.mjs$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform } }
    ]
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ]
});

module.exports = {
  globalSetup: '<rootDir>/tests/support/compile-styles.js',
  projects: [project('ios'), project('android')],
  // A cold Babel cache makes the first render slow.
  testTimeout: 120_000
};
