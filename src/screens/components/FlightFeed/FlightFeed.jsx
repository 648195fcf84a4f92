import { FlashList } from '@shopify/flash-list'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { commonStyles } from '../../../styles/commonStyles'
import { SIZES } from '../../../styles/tokens'
import { AppButton } from '../../../ui'
import { LogbookQueryError } from '../LogbookQueryError'
import { FeedFooter } from './FeedFooter'
import { applyFlightUpdates, insertDayHeaders } from './feedItems'
import { FeedSpinner } from './FeedSpinner'
import { usePagedQuery } from './usePagedQuery'
import { useVisibleFlights } from './useVisibleFlights'

const TOP_MAX_OFFSET = 8
// No item is inserted above a scrolled viewport, so there is no offset to correct.
const FIXED_SCROLL_POSITION = { disabled: true }

const getRowKey = (row) => row.key
const getRowType = (row) => row.type

/**
 * An endless list of the FeedItems of `loadPage` (see `usePagedQuery`), with a header for each day.
 *
 * At the top it shows new items as they arrive. While it is scrolled or `isPinned`, its order is
 * frozen, the visible flights update in position, and a `newItemsLabel` button leads to the top.
 * `buildItems(items, flightsById)` may add items, and must call `applyFlightUpdates`.
 */
export function FlightFeed({
  loadPage,
  buildItems = applyFlightUpdates,
  renderItem,
  emptyState,
  newItemsLabel,
  hasStickyHeaders = false,
  isPinned = false,
  onUnpin
}) {
  const insets = useSafeAreaInsets()
  const listRef = useRef(null)
  const [isScrolled, setIsScrolled] = useState(false)
  const isFrozen = isScrolled || isPinned
  const { items, ...query } = usePagedQuery(loadPage, isFrozen)
  const { flightsById, reloadWhenIdle } = useVisibleFlights(listRef, isFrozen)
  const rows = useMemo(
    () => insertDayHeaders(buildItems(items ?? [], flightsById)),
    [buildItems, items, flightsById]
  )
  const headerIndices = useMemo(
    () => rows.flatMap(({ type }, index) => (type === 'day' ? index : [])),
    [rows]
  )

  const scrollToTop = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
    setIsScrolled(false)
  }, [])
  useEffect(scrollToTop, [scrollToTop, loadPage])

  const showNewItems = useCallback(() => {
    scrollToTop()
    onUnpin?.()
  }, [scrollToTop, onUnpin])

  // Deletions can empty a frozen feed, which then has no list to scroll and no button.
  const isEmpty = rows.length === 0
  useEffect(() => {
    if (isEmpty && isFrozen) showNewItems()
  }, [isEmpty, isFrozen, showNewItems])

  function handleScroll({ nativeEvent }) {
    setIsScrolled(nativeEvent.contentOffset.y > TOP_MAX_OFFSET)
    if (isFrozen) reloadWhenIdle()
  }

  if (isEmpty) {
    if (query.error) return <LogbookQueryError onRetry={query.reload} />
    if (!query.isLoading) return emptyState
    return <FeedSpinner style={commonStyles.fill} />
  }
  return (
    <View style={commonStyles.fill}>
      <FlashList
        ref={listRef}
        testID="flight-feed"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderItem}
        stickyHeaderIndices={hasStickyHeaders ? headerIndices : undefined}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        onScroll={handleScroll}

        onEndReached={isFrozen && !query.hasNextPageError ? query.loadNextPage : undefined}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
        ListFooterComponent={
          <FeedFooter
            hasNextPage={query.hasNextPage}
            hasError={query.hasNextPageError}
            onRetry={query.loadNextPage}
          />
        }
      />
      {query.hasNewerItems && (
        <AppButton
          icon="arrow-up"
          label={newItemsLabel}
          onPress={showNewItems}
          style={[styles.newItems, { bottom: insets.bottom + SIZES.margin }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  newItems: { position: 'absolute', alignSelf: 'center' }
})
