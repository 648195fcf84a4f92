const fs = require('node:fs')
const path = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// An inline require is a function call at every use of an import. The tracking rules run for every
// aircraft of every poll and are needed at launch anyway, so they keep their imports at the top.
const TRACKING_DIRECTORY = path.join(__dirname, 'src/tracking')
const blockList = Object.fromEntries(
  fs.readdirSync(TRACKING_DIRECTORY).map((name) => [path.join(TRACKING_DIRECTORY, name), true])
)

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: false, inlineRequires: { blockList } }
    })
  }
})
