import { DEFAULT_PATH, DEFAULT_PORT, isSameHostAndPort } from './endpoints'
import { MAX_PORT, MIN_PORT, parseReceiverAddress } from './parseReceiverAddress'

export const MAX_NAME_LENGTH = 40
export const MIN_POLL_SEC = 1
export const MAX_POLL_SEC = 10

export const RECEIVER_DEFAULTS = {
  name: '',
  host: '',
  port: DEFAULT_PORT,
  path: DEFAULT_PATH,
  pollSec: MIN_POLL_SEC,
  enabled: true
}

// Printable ASCII without the space and `#`, which would end the path.
const PATH_PATTERN = /^\/[!"$-~]*$/

/** The length of `name` in code points, without surrounding spaces. */
export function getNameLength(name) {
  return [...name.trim()].length
}

function parseInteger(value, minimum, maximum) {
  const text = String(value).trim()
  const number = Number(text)
  return /^\d+$/.test(text) && number >= minimum && number <= maximum ? number : null
}

function createResult(errors, values) {
  return Object.keys(errors).length > 0 ? { kind: 'invalid', errors } : { kind: 'ok', ...values }
}

/**
 * Validates `{ host, port, path }` as typed. A port or path within `host` replaces that field.
 * Returns `{ kind: 'ok', address }`, or `{ kind: 'invalid', errors }` with a failure by field name.
 */
export function validateAddress(fields) {
  const errors = {}
  const parsed = parseReceiverAddress(fields.host)
  if (parsed.kind !== 'ok') errors.host = parsed

  const port = parsed.port ?? parseInteger(fields.port, MIN_PORT, MAX_PORT)
  if (port === null) errors.port = { kind: 'invalidPort' }

  const pathText = parsed.path ?? fields.path.trim()
  const path = pathText.startsWith('/') ? pathText : `/${pathText}`
  if (pathText === '') errors.path = { kind: 'missingPath' }
  else if (!PATH_PATTERN.test(path)) errors.path = { kind: 'invalidPath' }

  return createResult(errors, { address: { host: parsed.host, port, path } })
}

/**
 * Validates every field of a receiver, and that none of `otherReceivers` has its host and port.
 * Returns `{ kind: 'ok', receiver }`, normalised and without an id, or errors as `validateAddress`.
 */
export function validateReceiver(fields, otherReceivers) {
  const { address, errors = {} } = validateAddress(fields)
  const duplicate = address && otherReceivers.find((other) => isSameHostAndPort(other, address))
  if (duplicate) errors.host = { kind: 'duplicateAddress', receiverName: duplicate.name }

  const nameLength = getNameLength(fields.name)
  if (nameLength === 0) errors.name = { kind: 'missingName' }
  if (nameLength > MAX_NAME_LENGTH) errors.name = { kind: 'nameTooLong' }

  const pollSec = parseInteger(fields.pollSec, MIN_POLL_SEC, MAX_POLL_SEC)
  if (pollSec === null) errors.pollSec = { kind: 'invalidPollInterval' }

  const receiver = { name: fields.name.trim(), ...address, pollSec, enabled: fields.enabled }
  return createResult(errors, { receiver })
}
