import { STALE_TIMEOUT_MS } from './contacts'
import { isEmergencySquawk } from './sightings'

/** Every LiveAircraft at `nowMs`. An aircraft that has not changed is the same object as before. */
export function listLiveAircraft({ contacts, onlineReceiverIds }, nowMs) {
  const isOnline = (receiverId) => onlineReceiverIds.has(receiverId)
  const aircraftList = []
  contacts.forEach((contact) => {
    const isActive =
      nowMs - contact.messages[0].seenAt < STALE_TIMEOUT_MS &&
      (isOnline(contact.heardBy[0]) || contact.heardBy.some(isOnline))
    const state = isActive ? 'active' : 'stale'
    const approach = isActive && contact.approach?.at > nowMs ? contact.approach : null

    const { aircraft } = contact
    if (aircraft === null || aircraft.state !== state || aircraft.approach !== approach) {
      contact.aircraft = createLiveAircraft(contact, state, approach)
    }
    aircraftList.push(contact.aircraft)
  })
  return aircraftList
}

function createLiveAircraft({ openFlight, messages, heardBy, position }, state, approach) {
  const { flight } = openFlight
  const values = messages.length === 1 ? messages[0].report : mergeReports(messages)
  const hasPosition = position !== null
  return {
    hex: flight.hex,
    callsign: flight.callsign,
    registration: flight.registration,
    typeCode: flight.typeCode,
    operator: flight.operator,
    military: flight.military,
    category: openFlight.resumeState.category,
    silhouette: flight.silhouette,
    isSurfaceObject: flight.isSurfaceObject,
    lat: hasPosition ? position.report.lat : null,
    lon: hasPosition ? position.report.lon : null,
    positionAt: hasPosition ? position.positionAt : null,
    altFt: values.altFt,
    isOnGround: values.isOnGround,
    gsKt: values.gsKt,
    trackDeg: values.trackDeg,
    vertRateFpm: values.vertRateFpm,
    squawk: values.squawk,
    isEmergency: isEmergencySquawk(values.squawk),
    rssi: values.rssi,
    heardBy,
    signals: listSignals(messages, heardBy),
    seenAt: messages[0].seenAt,
    state,
    distanceNm: hasPosition ? position.distanceNm : null,
    bearingDeg: hasPosition ? position.bearingDeg : null,
    route: openFlight.currentRoute,
    approach,
    flightId: flight.id
  }
}

/** The newest value of each field and the strongest signal, among messages of the last minute. */
function mergeReports(messages) {
  let { altFt, isOnGround, gsKt, trackDeg, vertRateFpm, squawk, rssi } = messages[0].report
  for (let index = 1; index < messages.length; index++) {
    const { report, seenAt } = messages[index]
    if (messages[0].seenAt - seenAt >= STALE_TIMEOUT_MS) break
    if (altFt === null && !isOnGround) ({ altFt, isOnGround } = report)
    gsKt ??= report.gsKt
    trackDeg ??= report.trackDeg
    vertRateFpm ??= report.vertRateFpm
    squawk ??= report.squawk
    if (report.rssi !== null && (rssi === null || report.rssi > rssi)) rssi = report.rssi
  }
  return { altFt, isOnGround, gsKt, trackDeg, vertRateFpm, squawk, rssi }
}

// Signals are in the order of `heardBy`, which does not change from poll to poll.
function listSignals(messages, heardBy) {
  const signals = []
  for (let index = 0; index < heardBy.length; index++) {
    let messageIndex = 0
    while (messages[messageIndex].receiverId !== heardBy[index]) messageIndex++
    const { receiverId, report, seenAt } = messages[messageIndex]
    signals[index] = { receiverId, rssi: report.rssi, seenAt }
  }
  return signals
}
