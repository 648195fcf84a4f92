import debounce from 'debounce'
import { useCallback, useEffect, useMemo, useState } from 'react'

import { useLogbookQuery } from '../../../ui'

const SCROLL_IDLE_MS = 200
const NO_FLIGHTS = new Map()

function listVisibleFlightIds(list) {
  const { startIndex, endIndex } = list.computeVisibleIndices()
  return list.props.data.slice(startIndex, endIndex + 1).flatMap(({ flight }) => flight?.id ?? [])
}

/**
 * While `isEnabled`, reads the flights in the viewport of the FlashList `listRef` again after
 * commits and after `reloadWhenIdle`. `flightsById` accumulates the results, with null for a
 * deleted flight.
 */
export function useVisibleFlights(listRef, isEnabled) {
  const [flightsById, setFlightsById] = useState(NO_FLIGHTS)

  const loadVisibleFlights = useCallback(
    (logbook) => {
      const flightIds = isEnabled && listRef.current ? listVisibleFlightIds(listRef.current) : []
      return Promise.all(flightIds.map(async (id) => [id, await logbook.getFlight(id)]))
    },
    [listRef, isEnabled]
  )
  const { data: entries, reload } = useLogbookQuery(loadVisibleFlights)
  const reloadWhenIdle = useMemo(() => debounce(reload, SCROLL_IDLE_MS), [reload])
  useEffect(() => reloadWhenIdle.clear, [reloadWhenIdle])

  useEffect(() => {
    if (!isEnabled) setFlightsById(NO_FLIGHTS)
    else if (entries) setFlightsById((previous) => new Map([...previous, ...entries]))
  }, [isEnabled, entries])

  return { flightsById, reloadWhenIdle }
}
