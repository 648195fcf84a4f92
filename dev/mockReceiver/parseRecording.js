import { splitRecording } from '../replay/splitRecording'

/** The `recording` behaviour of a mock receiver for the file `name` with the content `bytes`. */
export function parseRecording(name, bytes) {
  const documents = splitRecording(name, bytes)
  if (!/^\s*[[{]/.test(documents[0] ?? '')) throw new Error(`${name} holds no JSON document`)
  return { name, documents }
}
