import { buffer as readBuffer, json as readJson } from 'node:stream/consumers'

import { parseRecording } from '../../mockReceiver/parseRecording'
import { isSameOriginRequest } from './requestPolicy'

function describeReceiver({ name, host, port, getBehavior }) {
  const { recording, ...behavior } = getBehavior()
  return { name, address: `${host}:${port}`, ...behavior, recordingName: recording?.name ?? null }
}

async function applyChange(request, mockReceivers) {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost')
  const [, receiverIndex, resource] = pathname.split('/')
  const receiver = mockReceivers[receiverIndex]
  if (!receiver) throw new Error(`No mock receiver has index ${receiverIndex}`)

  if (resource === 'recording') {
    const recording = parseRecording(searchParams.get('name'), await readBuffer(request))
    receiver.setBehavior({ recording, aircraft: null })
  } else {
    receiver.setBehavior(await readJson(request))
  }
}

/**
 * Middleware for the controls beside the frame. `POST /INDEX` takes behaviour changes as JSON and
 * `POST /INDEX/recording?name=NAME` takes a file. Every request returns the list of receivers.
 */
export function createMockReceiverApi(mockReceivers) {
  return async function handleRequest(request, response) {
    if (!isSameOriginRequest(request)) {
      response.writeHead(403).end('Only the preview page may control the mock receivers')
      return
    }
    try {
      if (request.method === 'POST') await applyChange(request, mockReceivers)
      response.end(JSON.stringify(mockReceivers.map(describeReceiver)))
    } catch (error) {
      response.writeHead(400).end(error.message)
    }
  }
}
