import { getDocumentUrl } from './endpoints'
import { requestText } from './requestText'

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

function isPosition(lat, lon) {
  const isUnset = lat === 0 && lon === 0
  const areNumbers = Number.isFinite(lat) && Number.isFinite(lon)
  return areNumbers && !isUnset && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
}

/**
 * Reads the optional `receiver.json` beside the document at `address`. Resolves to
 * `{ position, isReadsb }`; `position` is null when the file is missing, invalid or has none.
 */
export async function fetchReceiverInfo({ address, ...requestOptions }) {
  const path = address.path.replace(/[^/?]*(\?.*)?$/, 'receiver.json')
  const url = getDocumentUrl({ ...address, path })
  const response = await requestText({ ...requestOptions, url })
  const { lat, lon, readsb } = (response.kind === 'ok' && parseJsonOrNull(response.text)) || {}
  return { position: isPosition(lat, lon) ? { lat, lon } : null, isReadsb: readsb === true }
}
