/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
/* global setTimeZone */
import fc from 'fast-check'

import { countReportDirectly, simplifyReport } from '../../../dev/testing/countReportDirectly'
import { buildFlight, createInstallation } from '../../../dev/testing/logbookFixtures'
import { DAY_MS, HOUR_MS } from '../../tools/time'

const createNameArbitrary = (prefix) => fc.option(fc.nat(12).map((index) => `${prefix}${index}`))
const arbitraryMeasure = fc.option(fc.nat(8))

const arbitraryFields = fc.record({
  state: fc.constantFrom('open', 'closed', 'closed'),
  callsign: createNameArbitrary('KLM'),
  operator: createNameArbitrary('Operator '),
  typeCode: createNameArbitrary('B7'),
  isSurfaceObject: fc.nat(9).map((value) => value === 9),
  receiverIds: fc.subarray(['rooftop', 'garage'], { minLength: 1 }),
  maxAltFt: arbitraryMeasure,
  minDistNm: arbitraryMeasure,
  maxDistNm: arbitraryMeasure,
  maxGsKt: arbitraryMeasure
})

// Most flights are near the change of UTC offset. A negative age follows a clock that was set back.
const arbitraryAgeMs = fc
  .tuple(fc.constantFrom(-1, 0, 11, 12, 13, 14, 23, 24, 36, 155, 156, 707, 900), fc.nat(HOUR_MS))
  .map(([hours, offsetMs]) => hours * HOUR_MS + offsetMs)

const arbitraryNewFlight = fc.record({
  hex: fc.constantFrom('a00001', 'a00002', 'a00003', 'a00004', '~000001'),
  ageMs: arbitraryAgeMs,
  fields: arbitraryFields
})

const arbitraryOperation = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant('insert'), fc.array(arbitraryNewFlight)) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('update'), fc.nat(), arbitraryFields) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('delete'), fc.nat()) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('expire'), fc.constantFrom(1, 6, 30)) }
)

/** Each operation changes the logbook and returns the flights that it should then hold. */
function createOperations(logbook, nowMs) {
  return {
    async insert(flights, newFlights) {
      const inserted = newFlights.map(({ hex, ageMs, fields }) =>
        buildFlight(logbook, { ...fields, hex, firstSeenAt: nowMs - ageMs })
      )
      await logbook.write({ flights: inserted })
      return [...flights, ...inserted]
    },
    async update(flights, index, fields) {
      if (flights.length === 0) return flights
      const updated = { ...flights[index % flights.length], ...fields }
      await logbook.write({ flights: [updated] })
      return flights.map((flight) => (flight.id === updated.id ? updated : flight))
    },
    async delete(flights, index) {
      if (flights.length === 0) return flights
      const { id } = flights[index % flights.length]
      await logbook.deleteFlight(id)
      return flights.filter((flight) => flight.id !== id)
    },
    async expire(flights, retentionDays) {
      await logbook.applyRetention({ retentionDays, force: true })
      const cutoffMs = nowMs - retentionDays * DAY_MS
      return flights.filter(({ state, firstSeenAt }) => state === 'open' || firstSeenAt >= cutoffMs)
    }
  }
}

async function expectExactReports(operationList, nowMs) {
  const installation = createInstallation(nowMs)
  try {
    const { logbook } = await installation.open()
    const operations = createOperations(logbook, nowMs)
    let flights = []
    for (const [name, ...args] of operationList) flights = await operations[name](flights, ...args)
    for (const range of ['24h', '7d', '30d', 'all']) {
      for (const receiverId of [null, 'rooftop', 'garage']) {
        const report = await logbook.getReport({ range, receiverId })
        const expected = countReportDirectly(flights, { range, receiverId, nowMs })
        expect(simplifyReport(report)).toEqual(expected)
        const matches = await logbook.countFlights({ fromMs: report.fromMs, receiverId })
        expect(matches.count).toBe(expected.flightCount)
      }
    }
  } finally {
    await installation.remove()
  }
}

test.each([
  ['Europe/Berlin', '2027-03-28T13:07:11Z', -120],
  ['Europe/Berlin', '2026-10-25T13:07:11Z', -60],
  ['Asia/Kolkata', '2027-01-11T13:07:11Z', -330]
])('in %s at %s every report equals a direct count', async (timeZone, now, offsetMinutes) => {
  setTimeZone(timeZone)
  expect(new Date(now).getTimezoneOffset()).toBe(offsetMinutes)
  const property = fc.asyncProperty(
    fc.array(arbitraryOperation, { minLength: 15, maxLength: 30 }),
    (operationList) => expectExactReports(operationList, Date.parse(now))
  )
  await fc.assert(property, { seed: offsetMinutes, numRuns: 12 })
})
