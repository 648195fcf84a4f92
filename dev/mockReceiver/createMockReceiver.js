import { SECOND_MS } from '../../src/tools/time'
import { createTrafficSource } from './createTrafficSource'
import { RECEIVER_POSITION } from './receiverSite'

export const AIRCRAFT_PATH = '/data/aircraft.json'
const RECEIVER_INFO_PATH = '/data/receiver.json'

const SPECIFICATION_FIELDS = 'hex flight lat lon alt_baro gs track baro_rate squawk rssi'.split(' ')
const MESSAGES_PER_AIRCRAFT_SECOND = 6

const DEFAULT_BEHAVIOR = {
  // Rows to serve in place of the simulated traffic, or a function from `nowMs` to rows.
  aircraft: null,
  // A result of `parseRecording`, played in a loop at one document a second.
  recording: null,
  // `{ status, body }` to serve in place of the document.
  response: null,
  // The `{ lat, lon }` of receiver.json.
  position: RECEIVER_POSITION,
  delayMs: 0,
  // The first aircraft squawks 7700. In simulated traffic, all receivers pick the same nearby one.
  hasEmergency: false,
  // One document repeats, as from a dead decoder behind a live web server.
  isFrozen: false,
  isStopped: false
}

function pickSpecificationFields(row) {
  return Object.fromEntries(SPECIFICATION_FIELDS.map((field) => [field, row[field]]))
}

/**
 * What a mock receiver answers, without a transport. `dialect` is 'readsb' or 'specification',
 * `receiverIndex` selects the simulated antenna, and the other options are initial behaviour.
 */
export function createMockReceiver({
  clock,
  dialect = 'readsb',
  receiverIndex = 0,
  ...initialBehavior
}) {
  const getTraffic = createTrafficSource(receiverIndex)
  let behavior = DEFAULT_BEHAVIOR
  let recordingStartedAt = null
  let frozenText = null
  let requestCount = 0
  let messageCount = 0
  let countedAt = clock.getNowMs()

  function setBehavior(changes) {
    const unknownKey = Object.keys(changes).find((key) => !(key in DEFAULT_BEHAVIOR))
    if (unknownKey) throw new Error(`A mock receiver has no behaviour "${unknownKey}"`)
    behavior = { ...behavior, ...changes }
    if (changes.recording) recordingStartedAt = clock.getNowMs()
    if (!behavior.isFrozen) frozenText = null
  }

  function applyEmergency(rows, getEmergencyHex = () => rows[0]?.hex) {
    if (!behavior.hasEmergency) return rows
    const emergencyHex = getEmergencyHex()
    return rows.map((row) => (row.hex === emergencyHex ? { ...row, squawk: '7700' } : row))
  }

  async function listRows(nowMs) {
    const { aircraft } = behavior
    if (aircraft) return applyEmergency(Array.isArray(aircraft) ? aircraft : aircraft(nowMs))
    const { rows, getEmergencyHex } = await getTraffic(nowMs)
    const formattedRows = dialect === 'readsb' ? rows : rows.map(pickSpecificationFields)
    return applyEmergency(formattedRows, getEmergencyHex)
  }

  function getRecordedDocument(nowMs) {
    const { documents } = behavior.recording
    const elapsedSec = Math.floor((nowMs - recordingStartedAt) / SECOND_MS)
    const document = JSON.parse(documents[elapsedSec % documents.length])
    if (Array.isArray(document)) return applyEmergency(document)
    return { ...document, now: nowMs / SECOND_MS, aircraft: applyEmergency(document.aircraft) }
  }

  async function getDocument() {
    const nowMs = clock.getNowMs()
    if (behavior.recording) return getRecordedDocument(nowMs)

    const now = nowMs / SECOND_MS
    const aircraft = await listRows(nowMs)
    // Without a counter every document is new data, so a frozen receiver needs one to turn stale.
    if (dialect !== 'readsb' && !behavior.isFrozen) return { now, aircraft }

    const elapsedSec = Math.max(0, nowMs - countedAt) / SECOND_MS
    messageCount += Math.ceil(aircraft.length * elapsedSec * MESSAGES_PER_AIRCRAFT_SECOND)
    countedAt = nowMs
    return { now, messages: messageCount, aircraft }
  }

  async function getAircraftResponse() {
    if (behavior.response) return { status: 200, body: '', ...behavior.response }
    const body = frozenText ?? JSON.stringify(await getDocument())
    if (behavior.isFrozen) frozenText = body
    return { status: 200, body }
  }

  function getReceiverInfoResponse() {
    const decoderInfo = dialect === 'readsb' && { readsb: true, version: '3.16 (mock)' }
    const body = JSON.stringify({ refresh: SECOND_MS, ...decoderInfo, ...behavior.position })
    return { status: 200, body }
  }

  setBehavior(initialBehavior)

  return {
    setBehavior,
    getBehavior: () => behavior,
    getRequestCount: () => requestCount,

    /** Resolves to `{ status, body }`, or to null for a connection failure. */
    async handleRequest(pathname) {
      requestCount += 1
      if (behavior.isStopped) return null
      if (behavior.delayMs > 0) {
        await new Promise((resolve) => clock.setTimeout(resolve, behavior.delayMs))
      }
      if (pathname === AIRCRAFT_PATH) return getAircraftResponse()
      if (pathname === RECEIVER_INFO_PATH) return getReceiverInfoResponse()
      return { status: 404, body: 'Not found' }
    }
  }
}
