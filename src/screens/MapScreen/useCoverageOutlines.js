import { useCallback } from 'react'
import { useSelector } from 'react-redux'

import { selectSettings } from '../../store/settings'
import { selectFilteredReceivers } from '../../store/traffic'
import { MINUTE_MS } from '../../tools/time'
import { useLogbookQuery } from '../../ui'

/** The all-time coverage of the filter's receivers, while the setting shows it on the map. */
export function useCoverageOutlines() {
  const isShown = useSelector((state) => selectSettings(state).showsCoverageOutline)
  const receivers = useSelector(selectFilteredReceivers)

  const loadOutlines = useCallback(
    async (logbook) => {
      if (!isShown) return undefined
      const coverage = await logbook.getCoverage({ range: 'all' })
      return receivers
        .map(({ id }) => coverage.receivers.find(({ receiverId }) => receiverId === id))
        .filter((receiverCoverage) => receiverCoverage?.farthest)
        .map(({ distancesNm }, index) => ({ distancesNm, isDashed: index > 0 }))
    },
    [isShown, receivers]
  )

  return useLogbookQuery(loadOutlines, { refreshIntervalMs: MINUTE_MS }).data
}
