import { gunzipSync } from 'node:zlib'

/** The document texts of a recording: JSON Lines or one `.json` document, optionally gzip. */
export function splitRecording(fileName, bytes) {
  const text = new TextDecoder().decode(/\.gz$/i.test(fileName) ? gunzipSync(bytes) : bytes)
  const lines = /\.json(\.gz)?$/i.test(fileName) ? [text] : text.split(/[\r\n]/)
  return lines.filter((line) => line.trim() !== '')
}
