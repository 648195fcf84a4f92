const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  '@mapbox',
  '@open-draft',
  '@reduxjs',
  '@shopify',
  'd3-.*',
  'debounce',
  'geojson-vt',
  'immer',
  'internmap',
  'p-limit',
  'pbf',
  'quick-lru',
  'react-error-boundary',
  'react-redux',
  'rettime',
  'until-async',
  'yocto-queue'
]

const sharedConfig = {
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts']
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['**/*.spec.js'],
      testPathIgnorePatterns: ['/src/platform/']
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        ...sharedConfig.transform,
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
      },
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src'
      },
      globalSetup: '<rootDir>/dev/testing/buildTestReference.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpReactNative.js'],
      testMatch: ['**/*.spec.jsx', '**/src/platform/**/*.spec.js']
    }
  ]
}
