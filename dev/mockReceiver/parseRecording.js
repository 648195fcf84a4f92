import { gunzipSync } from 'node:zlib'

/** Splits a recording (JSON Lines or one `.json` document, optionally gzip) into its documents. */
export function parseRecording(name, bytes) {
  const text = (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString()
  const lines = /\.json(\.gz)?$/.test(name) ? [text] : text.split('\n')
  const documents = lines.filter((line) => line.trim() !== '')
  if (!/^\s*[[{]/.test(documents[0] ?? '')) throw new Error(`${name} holds no JSON document`)
  return { name, documents }
}
