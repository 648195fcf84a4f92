import { max } from 'd3-array'
import { useCallback } from 'react'

import { SECOND_MS } from '../../tools/time'
import { useLogbookQuery } from '../../ui'

function findMaxRangeNm(coverage, receiverId) {
  const receivers = coverage.receivers.filter(
    (receiver) => receiverId === null || receiver.receiverId === receiverId
  )
  return max(receivers, ({ farthest }) => farthest?.distanceNm) ?? null
}

/**
 * A logbook query whose `data` is a Report with its `range` and `receiverId`, and with
 * `durationMs`, `maxRangeNm` (as on the Coverage screen) and `isLogbookEmpty`.
 */
export function useReport(range, receiverId) {
  const loadReport = useCallback(
    async (logbook) => {
      const [report, coverage, latestFlights] = await Promise.all([
        logbook.getReport({ range, receiverId }),
        logbook.getCoverage({ range }),
        logbook.searchFlights({ limit: 1 })
      ])
      return {
        ...report,
        range,
        receiverId,
        durationMs: report.toMs - report.fromMs,
        maxRangeNm: findMaxRangeNm(coverage, receiverId),
        isLogbookEmpty: latestFlights.length === 0
      }
    },
    [range, receiverId]
  )
  return useLogbookQuery(loadReport, { refreshIntervalMs: 5 * SECOND_MS })
}
