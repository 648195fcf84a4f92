import { getBearingDeg, getDistanceNm } from '../tools/geo'
import { MINUTE_MS, SECOND_MS } from '../tools/time'

// A contact is the mutable state behind one live aircraft: the last message of each receiver,
// newest first, and the message with the most recent position. `aircraft` caches its LiveAircraft.

export const STALE_TIMEOUT_MS = 60 * SECOND_MS
export const REMOVAL_TIMEOUT_MS = 180 * SECOND_MS
export const TRAIL_DURATION_MS = 5 * MINUTE_MS
const TRAIL_INTERVAL_MS = 4 * SECOND_MS
const POSITION_TIMEOUT_MS = 60 * SECOND_MS

/** Merges a message, as it was received, into the contact of its hex. */
export function updateContact(contacts, openFlight, message, approach) {
  const { hex } = message.report
  let contact = contacts.get(hex)
  if (contact === undefined) {
    contact = createContact()
    contacts.set(hex, contact)
  }
  contact.openFlight = openFlight
  contact.aircraft = null
  insertMessage(contact, message)

  const { position } = contact
  if (message.positionAt !== null) {
    if (position !== null && message.positionAt < position.positionAt) return
    contact.position = message
    contact.approach = approach
    extendTrail(contact.trail, message)
  } else if (position !== null && message.seenAt - position.positionAt > POSITION_TIMEOUT_MS) {
    contact.position = null
    contact.approach = null
  }
}

/** Drops each receiver's message after 180 s and a contact with its last message. */
export function removeSilentContacts(contacts, nowMs) {
  contacts.forEach((contact, hex) => {
    const { messages } = contact
    if (nowMs - messages[messages.length - 1].seenAt < REMOVAL_TIMEOUT_MS) return
    setMessages(
      contact,
      messages.filter(({ seenAt }) => nowMs - seenAt < REMOVAL_TIMEOUT_MS)
    )
    if (contact.messages.length === 0) contacts.delete(hex)
  })
}

/** Recomputes the distance and bearing of a contact after Home has moved. */
export function relocateContact(contact, home) {
  const { position } = contact
  contact.aircraft = null
  contact.approach = null
  if (position === null) return
  position.distanceNm = home && getDistanceNm(home, position.report)
  position.bearingDeg = home && getBearingDeg(home, position.report)
}

/** Moves every time of a contact by a step of the device clock. */
export function shiftContact(contact, stepMs) {
  const shiftMessage = (message) => ({
    ...message,
    seenAt: message.seenAt + stepMs,
    positionAt: message.positionAt === null ? null : message.positionAt + stepMs
  })
  setMessages(contact, contact.messages.map(shiftMessage))
  contact.position = contact.position && shiftMessage(contact.position)
  contact.approach = contact.approach && { ...contact.approach, at: contact.approach.at + stepMs }
  contact.trail = contact.trail.map((point) => ({ ...point, t: point.t + stepMs }))
}

/** The trail of the last five minutes of each live aircraft, by hex. */
export function getTrails({ contacts }, nowMs) {
  const isRecent = (point) => nowMs - point.t <= TRAIL_DURATION_MS
  return new Map(Array.from(contacts, ([hex, contact]) => [hex, contact.trail.filter(isRecent)]))
}

function createContact() {
  return {
    openFlight: null,
    messages: [],
    heardBy: [],
    position: null,
    approach: null,
    trail: [],
    aircraft: null
  }
}

function setMessages(contact, messages) {
  contact.messages = messages
  contact.heardBy = contact.heardBy.filter((id) =>
    messages.some(({ receiverId }) => receiverId === id)
  )
  contact.aircraft = null
}

function insertMessage(contact, message) {
  const { messages } = contact
  let index = 0
  while (index < messages.length && messages[index].receiverId !== message.receiverId) index++
  if (index === messages.length) contact.heardBy = [...contact.heardBy, message.receiverId]
  else if (message.seenAt < messages[index].seenAt) message.seenAt = messages[index].seenAt

  for (; index > 0 && messages[index - 1].seenAt <= message.seenAt; index--) {
    messages[index] = messages[index - 1]
  }
  messages[index] = message
}

function extendTrail(trail, { report, positionAt }) {
  if (trail.length > 0 && positionAt - trail[trail.length - 1].t < TRAIL_INTERVAL_MS) return
  const { lat, lon, altFt, isOnGround } = report
  trail.push({ lat, lon, altFt, isOnGround, t: positionAt })
  while (positionAt - trail[0].t > TRAIL_DURATION_MS) trail.shift()
}
