import { findBusiestIndex, getDailyAverage, groupDays, isBucketLogged } from './buckets'

/** `dayCount` local days from Friday 1 January 2027, each with 10 flights. */
function buildDays(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({
    startMs: new Date(2027, 0, 1 + index).getTime(),
    endMs: new Date(2027, 0, 2 + index).getTime(),
    flightCount: 10,
    loggedMs: 1,
    durationMs: 2
  }))
}

describe('groupDays', () => {
  it.each([
    [31, 'day', 31],
    [32, 'week', 6],
    [182, 'week', 27],
    [183, 'month', 7],
    [1096, 'month', 36],
    [3653, 'year', 10]
  ])('groups %i days by %s into %i buckets', (dayCount, expectedUnit, expectedLength) => {
    const { unit, buckets } = groupDays(buildDays(dayCount))

    expect([unit, buckets.length]).toEqual([expectedUnit, expectedLength])
  })

  it('starts each week on Monday', () => {
    const { buckets } = groupDays(buildDays(32))

    expect(buckets.map(({ flightCount }) => flightCount)).toEqual([30, 70, 70, 70, 70, 10])
  })

  it('sums flights and logged time over a calendar month', () => {
    expect(groupDays(buildDays(365)).buckets[1]).toEqual({
      startMs: new Date(2027, 1, 1).getTime(),
      endMs: new Date(2027, 2, 1).getTime(),
      flightCount: 280,
      loggedMs: 28,
      durationMs: 56
    })
  })
})

test.each([
  [{ flightCount: 0, loggedMs: 0 }, false],
  [{ flightCount: 0, loggedMs: 1 }, true],
  [{ flightCount: 1, loggedMs: 0 }, true]
])('isBucketLogged(%j) is %s', (bucket, expected) => {
  expect(isBucketLogged(bucket)).toBe(expected)
})

test('the earliest of equally busy buckets is the busiest', () => {
  expect(findBusiestIndex([1, 7, 7].map((flightCount) => ({ flightCount })))).toBe(1)
})

test('the daily average counts a day without traffic, but not a day without logging', () => {
  const days = [
    { flightCount: 90, loggedMs: 1 },
    { flightCount: 0, loggedMs: 1 },
    { flightCount: 0, loggedMs: 0 }
  ]

  expect(getDailyAverage(days)).toBe(45)
})
