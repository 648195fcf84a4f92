import { useCallback, useEffect, useState } from 'react'

import { usePlatform, useServices } from '../../session'
import { useIsVisible } from './useIsVisible'

/**
 * Runs `loadData(logbook)`, a memoised function, whenever the screen becomes visible. While it is
 * visible the query runs again after logbook commits, at most once per `refreshIntervalMs`.
 * `data` is `undefined` until the first result, then the latest one; `isLoading` is true while
 * `data` is not yet the result of this `loadData`.
 */
export function useLogbookQuery(loadData, { refreshIntervalMs = 2000 } = {}) {
  const { clock } = usePlatform()
  const { logbook } = useServices()
  const isVisible = useIsVisible()
  const [result, setResult] = useState({ error: null })
  const [reloadCount, setReloadCount] = useState(0)
  const reload = useCallback(() => setReloadCount((count) => count + 1), [])

  useEffect(() => {
    if (!logbook || !isVisible) return undefined
    let isCurrent = true
    let timerId = null

    const resultPromise = loadData(logbook).then(
      (data) => ({ logbook, loadData, data, error: null }),
      (error) => ({ logbook, loadData, error })
    )
    resultPromise.then((nextResult) => isCurrent && setResult(nextResult))
    const unsubscribe = logbook.subscribe(() => {
      timerId ??= clock.setTimeout(
        () => resultPromise.then(() => isCurrent && reload()),
        refreshIntervalMs
      )
    })

    return () => {
      isCurrent = false
      clock.clearTimeout(timerId)
      unsubscribe()
    }
  }, [clock, logbook, loadData, isVisible, refreshIntervalMs, reload, reloadCount])

  const isSameLogbook = result.logbook === logbook
  return {
    data: isSameLogbook ? result.data : undefined,
    error: isSameLogbook ? result.error : null,
    isLoading: !isSameLogbook || result.loadData !== loadData,
    reload
  }
}
