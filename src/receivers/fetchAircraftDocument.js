import { getDocumentUrl } from './endpoints'
import { parseAircraftDocument } from './parseAircraftDocument'
import { requestText } from './requestText'

/**
 * Fetches the document at `address` (`{ host, port, path }`). Resolves to the parsed document, whose
 * `kind` is `ok`, or to a failure of `requestText` or `parseAircraftDocument`.
 */
export async function fetchAircraftDocument({ address, ...requestOptions }) {
  const response = await requestText({ ...requestOptions, url: getDocumentUrl(address) })
  return response.kind === 'ok' ? parseAircraftDocument(response.text) : response
}
