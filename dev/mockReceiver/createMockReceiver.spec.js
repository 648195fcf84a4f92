import { gzipSync } from 'node:zlib'

import { createSimulatedClock } from '../testing/createSimulatedClock'
import { AIRCRAFT_PATH, createMockReceiver } from './createMockReceiver'
import { parseRecording } from './parseRecording'
import { THREE_AIRCRAFT } from './threeAircraft'

function setUpReceiver(options) {
  const clock = createSimulatedClock()
  const receiver = createMockReceiver({ clock, aircraft: THREE_AIRCRAFT, ...options })
  const readJson = async (pathname = AIRCRAFT_PATH) =>
    JSON.parse((await receiver.handleRequest(pathname)).body)
  return { clock, receiver, readJson }
}

function buildRecording(...hexes) {
  const lines = hexes.map((hex) => JSON.stringify({ now: 1, aircraft: [{ hex }] }))
  return parseRecording('test.jsonl.gz', gzipSync(`${lines.join('\n')}\n`))
}

describe('createMockReceiver', () => {
  it('serves the given aircraft', async () => {
    const { readJson } = setUpReceiver({ aircraft: [{ hex: 'abc123' }] })
    expect((await readJson()).aircraft).toEqual([{ hex: 'abc123' }])
  })

  it('squawks 7700 with one aircraft', async () => {
    const { readJson } = setUpReceiver({ hasEmergency: true })
    const { aircraft } = await readJson()
    expect(aircraft.map(({ squawk }) => squawk)).toEqual(['7700', '2217', '7314'])
  })

  it('repeats one document while frozen', async () => {
    const { clock, readJson } = setUpReceiver({ isFrozen: true })
    await readJson()
    await clock.advance(5000)
    expect(await readJson()).toMatchObject({ now: 1799668800, messages: 0 })
  })

  it('gives no response while stopped', async () => {
    const { receiver } = setUpReceiver({ isStopped: true })
    expect(await receiver.handleRequest(AIRCRAFT_PATH)).toBeNull()
  })

  it('responds after delayMs', async () => {
    const { clock, readJson } = setUpReceiver({ delayMs: 3000 })
    const [document] = await Promise.all([readJson(), clock.advance(10000)])
    expect(document.now).toBe(1799668803)
  })

  it('plays a recording in a loop at one document a second', async () => {
    const { clock, readJson } = setUpReceiver({ recording: buildRecording('a', 'b', 'c') })
    await clock.advance(4000)
    expect((await readJson()).aircraft).toEqual([{ hex: 'b' }])
  })

  it('serves its position in receiver.json', async () => {
    const { readJson } = setUpReceiver({ position: { lat: 52, lon: 4 } })
    expect(await readJson('/data/receiver.json')).toMatchObject({ lat: 52, lon: 4 })
  })

  it('rejects an unknown behaviour', () => {
    expect(() => setUpReceiver({ stopped: true })).toThrow('has no behaviour "stopped"')
  })
})

describe('parseRecording', () => {
  it('reads a .json file with line breaks as one document', () => {
    expect(parseRecording('a.json', Buffer.from('{\n}')).documents).toEqual(['{\n}'])
  })

  it('rejects a file without JSON', () => {
    expect(() => parseRecording('a.txt', Buffer.from('text'))).toThrow('a.txt holds no JSON')
  })
})
