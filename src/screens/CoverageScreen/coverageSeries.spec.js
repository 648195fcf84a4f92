import { buildCoverageSeries } from './coverageSeries'

function buildSeries({ configuredIds = [], removedIds = [], heardIds = [] }) {
  const receivers = [
    ...configuredIds.map((id) => ({ id, isRemoved: false })),
    ...removedIds.map((id) => ({ id, isRemoved: true }))
  ]
  const coverages = heardIds.map((receiverId) => ({ receiverId, flightCount: 1 }))
  return buildCoverageSeries(coverages, { receivers, getReceiverName: (id) => id })
}

test('each of twelve receivers has its own dash pattern', () => {
  const seriesList = buildSeries({ configuredIds: [...'abcdefghijkl'] })

  expect(new Set(seriesList.map(({ dashPattern }) => dashPattern)).size).toBe(12)
})

test('a configured receiver that heard nothing is listed with zero flights', () => {
  expect(buildSeries({ configuredIds: ['a'] })).toMatchObject([{ flightCount: 0, farthest: null }])
})

test('a removed receiver is listed only in a range in which it heard something', () => {
  const seriesList = buildSeries({ removedIds: ['a', 'b'], heardIds: ['b'] })

  expect(seriesList).toMatchObject([{ receiverId: 'b', dashPattern: '5 5' }])
})

test('a removed receiver whose flights are deleted keeps its outline', () => {
  expect(buildSeries({ heardIds: ['a'] })).toMatchObject([{ receiverId: 'a' }])
})
