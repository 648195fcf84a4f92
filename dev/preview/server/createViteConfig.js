import path from 'node:path'

import { transformAsync } from '@babel/core'
import sirv from 'sirv'

import { GENERATED_ASSETS_PATH, MOCK_RECEIVERS_PATH, PROXY_PATH } from '../routes'
import { createMockReceiverApi } from './createMockReceiverApi'
import { createReceiverProxy } from './createReceiverProxy'

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..')
const PROJECT_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..')
const PAGES = ['index.html', 'app.html'].map((name) => path.join(PREVIEW_DIRECTORY, name))

// Libraries ship their browser implementations as `.web.*` files, and JSX in `.js` files.
const EXTENSIONS = ['.web.js', '.web.jsx', '.mjs', '.js', '.jsx', '.json']
const MODULE_TYPES = { '.js': 'jsx' }

const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.jsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)/
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        cwd: PROJECT_DIRECTORY,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true
      })
      return { code, map }
    }
  }
}

function createRoutesPlugin({ receiverHost, mockReceivers }) {
  function addRoutes({ middlewares }) {
    const generatedDirectory = path.join(PROJECT_DIRECTORY, 'assets/generated')
    middlewares.use(GENERATED_ASSETS_PATH, sirv(generatedDirectory, { dev: true }))
    middlewares.use(PROXY_PATH, createReceiverProxy(receiverHost))
    middlewares.use(MOCK_RECEIVERS_PATH, createMockReceiverApi(mockReceivers))
  }
  return { name: 'preview-routes', configureServer: addRoutes, configurePreviewServer: addRoutes }
}

/** Vite settings for the dev server (`mode` 'development') and the build ('production'). */
export function createViteConfig({ mode, receiverHost = null, mockReceivers = [] }) {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' }
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
    appType: 'mpa',
    mode,
    define,
    logLevel: 'warn',
    clearScreen: false,
    plugins: [workletsPlugin, createRoutesPlugin({ receiverHost, mockReceivers })],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define }
      }
    },
    worker: { format: 'es' },
    server: { host: '127.0.0.1', cors: false, fs: { allow: [PROJECT_DIRECTORY] } },
    preview: { host: '127.0.0.1', port: 0 },
    build: {
      chunkSizeWarningLimit: Infinity,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: PAGES,
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, pluginTimings: false }
      }
    }
  }
}
