import { findAdjacentLoggedTime, getPlaybackStartMs, isLoggedAt } from './timeline'

const PERIODS = [
  { startAt: 1_000_000, endAt: 2_000_000 },
  { startAt: 5_000_000, endAt: 5_060_000 }
]

it.each([
  [100_000, 70_000],
  [60_000, 50_000]
])('starts the playback of an event at %i at %i, within its flight', (eventAt, expectedMs) => {
  expect(getPlaybackStartMs({ firstSeenAt: 50_000 }, eventAt)).toBe(expectedMs)
})

it.each([
  [1_500_000, true],
  [2_010_000, true],
  [2_020_000, false]
])('isLoggedAt %i is %s', (timeMs, expected) => {
  expect(isLoggedAt(PERIODS, timeMs)).toBe(expected)
})

it.each([
  [0, { earlierMs: null, laterMs: 1_000_000 }],
  [3_000_000, { earlierMs: 1_700_000, laterMs: 5_000_000 }],
  [9_000_000, { earlierMs: 5_000_000, laterMs: null }]
])('the logged times adjacent to %i are %j', (timeMs, expected) => {
  expect(findAdjacentLoggedTime(PERIODS, timeMs)).toEqual(expected)
})
