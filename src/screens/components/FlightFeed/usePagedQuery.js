import { useCallback, useEffect, useRef, useState } from 'react'

import { useServices } from '../../../session'
import { useLogbookQuery } from '../../../ui'

/**
 * Keyset paging over the memoised `loadPage(logbook, cursor)`, which resolves to `{ items,
 * nextCursor }`. Only the first page is ever queried again, so a refresh costs the same at any
 * depth. While `isFrozen`, `items` is a snapshot that `loadNextPage` extends.
 */
export function usePagedQuery(loadPage, isFrozen) {
  const { logbook } = useServices()
  const loadFirstPage = useCallback((openLogbook) => loadPage(openLogbook, null), [loadPage])
  const { data: firstPage, error, isLoading, reload } = useLogbookQuery(loadFirstPage)
  const [storedSnapshot, setSnapshot] = useState(null)
  const isLoadingNextRef = useRef(false)

  const snapshot = storedSnapshot?.loadPage === loadPage ? storedSnapshot : null
  if (isFrozen && !snapshot && !isLoading && firstPage) setSnapshot({ ...firstPage, loadPage })
  useEffect(() => {
    if (!isFrozen) setSnapshot(null)
  }, [isFrozen])
  const page = snapshot ?? firstPage

  async function loadNextPage() {
    if (isLoadingNextRef.current || !snapshot?.nextCursor) return
    isLoadingNextRef.current = true
    const changes = await loadPage(logbook, snapshot.nextCursor).then(
      ({ items, nextCursor }) => ({
        items: [...snapshot.items, ...items],
        nextCursor,
        hasNextPageError: false
      }),
      () => ({ hasNextPageError: true })
    )
    isLoadingNextRef.current = false
    // The snapshot may have been discarded during the query.
    setSnapshot((current) => (current === snapshot ? { ...snapshot, ...changes } : current))
  }

  return {
    items: page?.items,
    error,
    isLoading,
    hasNewerItems: snapshot !== null && firstPage?.items[0]?.at > (snapshot.items[0]?.at ?? 0),
    hasNextPage: Boolean(page?.nextCursor),
    hasNextPageError: Boolean(page?.hasNextPageError),
    loadNextPage,
    reload
  }
}
