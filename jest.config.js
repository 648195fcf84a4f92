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
      testMatch: ['**/*.spec.jsx', '**/src/platform/**/*.spec.js']
    }
  ]
}
