import { parseArgs } from 'node:util'

import { buildReference } from './reference'

async function runCommand() {
  const { values } = parseArgs({
    options: {
      download: { type: 'boolean' },
      'source-directory': { type: 'string' },
      'output-directory': { type: 'string' }
    }
  })
  const { databasePath, stage, version } = await buildReference({
    download: values.download,
    sourceDirectory: values['source-directory'],
    outputDirectory: values['output-directory']
  })
  console.log(`${databasePath}: ${stage} stage, version ${version}`)
}

runCommand().catch((error) => {
  console.error(error.message)
  process.exitCode = 1
})
