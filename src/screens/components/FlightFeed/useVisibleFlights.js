import debounce from 'debounce'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'

import { useLogbookQuery } from '../../../ui'

const SCROLL_IDLE_MS = 200
const NO_FLIGHTS = new Map()

/**
 * While `isEnabled`, reads the flights in the viewport again after commits and after scrolling.
 * `flightsById` accumulates the results, with null for a deleted flight.
 */
export function useVisibleFlights(isEnabled) {
  const visibleIdsRef = useRef([])
  const [flightsById, setFlightsById] = useState(NO_FLIGHTS)

  const loadVisibleFlights = useCallback(
    (logbook) => {
      const flightIds = isEnabled ? visibleIdsRef.current : []
      return Promise.all(flightIds.map(async (id) => [id, await logbook.getFlight(id)]))
    },
    [isEnabled]
  )
  const { data: entries, reload } = useLogbookQuery(loadVisibleFlights)
  const reloadWhenIdle = useMemo(() => debounce(reload, SCROLL_IDLE_MS), [reload])
  useEffect(() => reloadWhenIdle.clear, [reloadWhenIdle])

  useEffect(() => {
    if (!isEnabled) setFlightsById(NO_FLIGHTS)
    else if (entries) setFlightsById((previous) => new Map([...previous, ...entries]))
  }, [isEnabled, entries])

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) => {
      visibleIdsRef.current = viewableItems.flatMap(({ item }) => item?.flight?.id ?? [])
      if (isEnabled) reloadWhenIdle()
    },
    [isEnabled, reloadWhenIdle]
  )

  return { flightsById, onViewableItemsChanged }
}
