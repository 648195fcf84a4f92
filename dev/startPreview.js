import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { buildAssets } from '../scripts/assets'
import { parseRecording } from './mockReceiver/parseRecording'
import { startPreviewReceivers } from './mockReceiver/startPreviewReceivers'
import { createViteConfig } from './preview/server/createViteConfig'

const DISCOVERY_PORT = 8080
const RECEIVER_PORTS = [DISCOVERY_PORT, 8081]

function parseOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '5173' },
      receiver: { type: 'string' },
      recording: { type: 'string', multiple: true, default: [] }
    }
  })
  if (!/^\d+$/.test(values.port)) throw new Error(`--port must be a number: ${values.port}`)
  if (values.receiver && !/^[\w.-]+$/.test(values.receiver)) {
    throw new Error(`--receiver must be a host name or IPv4 address only: ${values.receiver}`)
  }
  if (values.recording.length > RECEIVER_PORTS.length) {
    throw new Error(`--recording may be given at most ${RECEIVER_PORTS.length} times`)
  }
  return {
    port: Number(values.port),
    receiverHost: values.receiver,
    recordings: values.recording.map((file) =>
      parseRecording(path.basename(file), readFileSync(file))
    )
  }
}

function printAddresses(previewUrl, mockReceivers) {
  console.log(`\nRooftop Radar preview: ${previewUrl}\n`)
  for (const { name, dialect, host, port, getBehavior } of mockReceivers) {
    const source = getBehavior().recording?.name ?? `${dialect} dialect`
    console.log(`  ${name}: ${host}:${port} (${source})`)
  }
  if (mockReceivers[0].port !== DISCOVERY_PORT) {
    console.log(
      `\nPort ${DISCOVERY_PORT} is in use, so "Find receiver" will not list these receivers. ` +
        'Use "Enter address".'
    )
  }
}

async function startPreview() {
  const { port, receiverHost, recordings } = parseOptions()
  await buildAssets()
  const mockReceivers = await startPreviewReceivers({ ports: RECEIVER_PORTS, recordings })

  const { createServer } = await import('vite')
  const server = await createServer(
    createViteConfig({ mode: 'development', receiverHost, mockReceivers })
  )
  await server.listen(port)
  printAddresses(server.resolvedUrls.local[0], mockReceivers)
}

startPreview().catch((error) => {
  console.error(error.message)
  process.exit(1)
})
