import { isAircraftRow, parseAircraftRow } from './parseAircraftRow'

export const MAX_DOCUMENT_BYTES = 10_000_000
const MAX_AIRCRAFT_COUNT = 20_000

/**
 * Parses the body of `aircraft.json` or `data.json` in any decoder's dialect. `reports` holds one
 * entry per valid row that was heard in the last 60 s. A failure is a value with another `kind`.
 */
export function parseAircraftDocument(text) {
  if (text.length > MAX_DOCUMENT_BYTES) return { kind: 'tooLarge', limitBytes: MAX_DOCUMENT_BYTES }

  let json
  try {
    json = JSON.parse(text)
  } catch {
    return { kind: text.trimStart().startsWith('<') ? 'html' : 'invalidJson' }
  }

  const rows = findRows(json)
  if (!rows) return { kind: 'noAircraftList' }
  if (rows.length > MAX_AIRCRAFT_COUNT) {
    return { kind: 'tooManyAircraft', limitCount: MAX_AIRCRAFT_COUNT }
  }

  return {
    kind: 'ok',
    now: Number.isFinite(json.now) ? json.now : null,
    messageCount: Number.isFinite(json.messages) ? json.messages : null,
    reports: rows.map(parseAircraftRow).filter(Boolean)
  }
}

/**
 * Whether `next` has the `now` and the message counter of `previous`, as the file of a dead decoder
 * does. A document without a counter is always new. `previous` is null before the first document.
 */
export function isRepeatedDocument(previous, next) {
  return (
    next.messageCount !== null &&
    next.messageCount === previous?.messageCount &&
    next.now === previous.now
  )
}

function findRows(json) {
  if (Array.isArray(json)) return json.length === 0 || json.some(isAircraftRow) ? json : null
  return Array.isArray(json?.aircraft) ? json.aircraft : null
}
