import { setUpReference } from '../../../dev/testing/referenceFixtures'
import { DAY_MS, MINUTE_MS } from '../../tools/time'
import { createTrafficSimulator, DEMO_HOME } from '..'
import { planHistory } from './planHistory'

const END_MS = Date.UTC(2027, 0, 11, 12)

const context = setUpReference()
let entries

beforeAll(async () => {
  const options = { reference: context.reference, home: DEMO_HOME, hasRegionalFleet: true }
  entries = planHistory(await createTrafficSimulator(options), END_MS)
})

function countEntriesInHour(hour) {
  return entries.filter(({ startAt }) => new Date(startAt).getHours() === hour).length
}

it('covers two weeks', () => {
  expect(Math.round((END_MS - entries[0].startAt) / DAY_MS)).toBe(14)
})

it('has many more flights in the evening than at night', () => {
  expect(countEntriesInHour(17) / countEntriesInHour(3)).toBeGreaterThan(5)
})

it('starts each flight within its polling period', () => {
  const isOutside = ({ startAt, period }) => startAt < period.startAt || startAt > period.endAt
  expect(entries.filter(isOutside)).toEqual([])
})

it('keeps the flights of an airframe at least 53 minutes apart', () => {
  const lastStartTimes = new Map()
  const conflicts = entries.filter(({ airframe, startAt }) => {
    const previousAt = lastStartTimes.get(airframe.hex)
    lastStartTimes.set(airframe.hex, startAt)
    return startAt - previousAt < 53 * MINUTE_MS
  })
  expect(conflicts).toEqual([])
})
