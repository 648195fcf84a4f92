import { useEffect, useState } from 'react'

import { useServices } from '../../session'

/**
 * The latest result of the memoised async `loadData(reference)` on the bundled lookup. It is null
 * before the first result and after a failed query.
 */
export function useReferenceQuery(loadData) {
  const { reference } = useServices()
  const [data, setData] = useState(null)

  useEffect(() => {
    if (!reference) return undefined
    let isCurrent = true
    loadData(reference)
      .catch(() => null)
      .then((result) => isCurrent && setData(result))
    return () => {
      isCurrent = false
    }
  }, [reference, loadData])

  return data
}
