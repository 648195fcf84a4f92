import Papa from 'papaparse'

import { convertToDisplayUnit, getUnitSymbol } from '../../tools/units'

const PAGE_SIZE = 500
const BYTE_ORDER_MARK = '\ufeff'
const NEWLINE = '\r\n'

// Papa Parse puts an apostrophe before text that matches; numbers are never changed. A spreadsheet
// would run such text as a formula, or change it as a number, as with hex 4840e6 or 006012.
const ESCAPED_TEXT_PATTERN = /^(\s*[=+\-@]|[\t\r]|\d+e\d+$|0\d+$)/i

function listColumns({ units, receiverNames, removedReceiverName }) {
  const createMeasureColumn = (title, field, quantity, decimalCount) => [
    `${title} (${getUnitSymbol(quantity, units)})`,
    (flight) =>
      flight[field] === null
        ? null
        : Number(convertToDisplayUnit(flight[field], quantity, units).toFixed(decimalCount))
  ]
  const getReceiverName = (receiverId) => receiverNames[receiverId] ?? removedReceiverName
  return [
    ['First seen (UTC)', (flight) => new Date(flight.firstSeenAt).toISOString()],
    ['Last seen (UTC)', (flight) => new Date(flight.lastSeenAt).toISOString()],
    ['ICAO hex', (flight) => flight.hex],
    ['Callsign', (flight) => flight.callsign],
    ['Registration', (flight) => flight.registration],
    ['Type', (flight) => flight.typeCode],
    ['Operator', (flight) => flight.operator],
    ['Military', (flight) => flight.military],
    ['Origin', (flight) => flight.route?.origin.code],
    ['Destination', (flight) => flight.route?.destination.code],
    createMeasureColumn('Max altitude', 'maxAltFt', 'altitude', 0),
    createMeasureColumn('Min altitude', 'minAltFt', 'altitude', 0),
    createMeasureColumn('Min distance', 'minDistNm', 'distance', 2),
    createMeasureColumn('Max distance', 'maxDistNm', 'distance', 2),
    createMeasureColumn('Max speed', 'maxGsKt', 'speed', 1),
    ['Receivers', (flight) => flight.receiverIds.map(getReceiverName).join('; ')],
    ['Sightings', (flight) => flight.sightingKinds.join('; ')],
    ['Demo', (flight) => flight.demo]
  ]
}

function formatRows(rows) {
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: ESCAPED_TEXT_PATTERN }) + NEWLINE
}

async function appendFlights({ logbook, file, onProgress, signal, ...columnOptions }) {
  const columns = listColumns(columnOptions)
  const { flightCount: expectedCount } = await logbook.getStorageInfo()
  await file.append(BYTE_ORDER_MARK + formatRows([columns.map(([title]) => title)]))
  let flightCount = 0
  let beforeId = null
  while (!signal?.aborted) {
    const flights = await logbook.searchFlights({ beforeId, limit: PAGE_SIZE })
    if (flights.length === 0) return { kind: 'ok', flightCount }
    const rows = flights.map((flight) => columns.map(([, getValue]) => getValue(flight)))
    await file.append(formatRows(rows))
    flightCount += flights.length
    beforeId = flights[flights.length - 1].id
    onProgress?.(Math.min(1, flightCount / expectedCount))
  }
  return { kind: 'cancelled' }
}

/**
 * Writes every flight to `file`, newest first, a page at a time. The caller shares the file after
 * `ok`. After a cancellation or a rejection the file has been discarded.
 *
 * @param {object} options
 * @param {object} options.logbook
 * @param {object} options.file The result of `files.createTextFile`.
 * @param {'imperial' | 'metric'} options.units
 * @param {Object<string, string>} options.receiverNames Names by receiver id.
 * @param {string} options.removedReceiverName The name for any other id.
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal]
 * @returns {Promise<{ kind: 'ok', flightCount: number } | { kind: 'cancelled' }>}
 */
export async function exportLogbookCsv(options) {
  let result
  try {
    result = await appendFlights(options)
    return result
  } finally {
    if (result?.kind !== 'ok') await options.file.discard()
  }
}
