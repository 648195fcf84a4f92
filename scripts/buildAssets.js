// Usage: npm run build:assets -- [--download | --source-directory DIRECTORY]

import { parseArgs } from 'node:util'

import { buildAssets } from './assets'

async function runCommand() {
  const { values } = parseArgs({
    options: { download: { type: 'boolean' }, 'source-directory': { type: 'string' } }
  })
  await buildAssets({ download: values.download, sourceDirectory: values['source-directory'] })
}

runCommand().catch((error) => {
  console.error(`Asset build failed: ${error.message}`)
  process.exitCode = 1
})
