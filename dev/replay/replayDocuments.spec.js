import { getStepMs } from './replayDocuments'

describe('getStepMs', () => {
  it.each([
    [100, 100, 0],
    [100, 102.5, 2500],
    [100, 3700, 3_600_000],
    [100, 3701, 1000],
    [100, 99, 1000],
    [null, null, 1000]
  ])('from now %p to %p is %i ms', (previousNow, now, expectedMs) => {
    expect(getStepMs(previousNow, now)).toBe(expectedMs)
  })
})
