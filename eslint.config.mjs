import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const TEST_FILES = ['**/*.spec.{js,jsx}']
const CORE_FILES = ['src/{receivers,reference,tracking,logbook,pipeline,demo,playback}/**']

const EXTENSION_IMPORTS = {
  regex: '^\\..*\\.jsx?$',
  message: 'Relative imports have no extension.'
}
const DEV_IMPORTS = { regex: '(^|/)(dev|e2e|bench|scripts)/', message: 'src/ ships without it.' }
const PLATFORM_IMPORTS = {
  regex: '^\\..*/platform(/|$)',
  message: 'Only index.js imports src/platform/. Call usePlatform().'
}
const NATIVE_SERVICE_IMPORTS = {
  group: [
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'fold-posture',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-edge-to-edge',
    'react-native-geolocation-service',
    'react-native-localize',
    'react-native-share',
    'react-native-webview'
  ],
  message: 'Native service packages are imported only in src/platform/.'
}
const UI_IMPORTS = {
  regex: '^(react|react-native|react-redux|react-i18next)$|/(store|ui|screens|session)(/|$)',
  message: 'Core modules run without React, React Native and the store.'
}

const MISSING_IN_HERMES = [
  {
    selector: 'CallExpression[callee.property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes lacks toSorted, Object.groupBy and Map.groupBy.'
  },
  {
    selector:
      'CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name!="next"]',
    message: 'Hermes lacks iterator helpers.'
  },
  {
    selector: 'MemberExpression[object.name="Intl"][property.name=/^(RelativeTime|List)Format$/]',
    message: 'Hermes lacks Intl.RelativeTimeFormat and Intl.ListFormat.'
  },
  {
    selector: 'MemberExpression[object.name="AbortSignal"]',
    message: 'React Native lacks the static methods of AbortSignal.'
  }
]
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours are defined in src/styles/tokens.js.'
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [EXTENSION_IMPORTS, ...patterns] }] }
}

export default defineConfig([
  globalIgnores(['android', 'ios', 'assets', '**/build', 'coverage', 'test-results']),
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  prettier,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    languageOptions: { globals: { ...globals['shared-node-browser'], __DEV__: 'readonly' } },
    rules: {
      ...restrictImports(),
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    files: ['*.config.{js,mjs}', '{.ci,bench,dev,e2e,scripts}/**', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } }
  },
  { files: ['src/mapPage/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEV_IMPORTS, PLATFORM_IMPORTS, NATIVE_SERVICE_IMPORTS),
      'no-restricted-syntax': ['error', ...MISSING_IN_HERMES, COLOR_LITERAL]
    }
  },
  {
    files: CORE_FILES,
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, PLATFORM_IMPORTS, NATIVE_SERVICE_IMPORTS, UI_IMPORTS)
  },
  { files: ['src/platform/**'], ignores: TEST_FILES, rules: restrictImports(DEV_IMPORTS) },
  { files: ['src/styles/tokens.js'], rules: { 'no-restricted-syntax': 'off' } }
])
