import { startMockReceiver } from './startMockReceiver'

const PREVIEW_RECEIVERS = [
  { name: 'Receiver A', dialect: 'readsb' },
  { name: 'Receiver B', dialect: 'specification' }
]

async function startOnAvailablePort(options) {
  try {
    return await startMockReceiver(options)
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error
    return startMockReceiver({ ...options, port: 0 })
  }
}

/** Starts the two receivers of the preview. One whose port is in use takes an ephemeral port. */
export function startPreviewReceivers({ ports = [0, 0], recordings = [] } = {}) {
  return Promise.all(
    PREVIEW_RECEIVERS.map(async ({ name, dialect }, index) => {
      const options = {
        dialect,
        receiverIndex: index,
        port: ports[index],
        recording: recordings[index] ?? null
      }
      return { name, dialect, ...(await startOnAvailablePort(options)) }
    })
  )
}
