import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton, EmptyState } from '../../../ui'
import { EmptyLogbookActions } from '../../components/EmptyLogbookActions'
import { FlightFeed } from '../../components/FlightFeed/FlightFeed'
import { DayHeader } from './DayHeader'
import { FlightRow } from './FlightRow'

const PAGE_SIZE = 50

function createFeedItem(flight) {
  const sightings = flight.sightingKinds.map((kind) => ({ kind }))
  return { type: 'flight', key: `${flight.id}`, at: flight.firstSeenAt, flight, sightings }
}

function NoFlights({ isFiltered, onClearFilter }) {
  const { t } = useTranslation()
  const state = isFiltered ? 'noMatches' : 'empty'
  return (
    <EmptyState
      icon={isFiltered ? 'magnify-close' : 'book-open-variant'}
      title={t(`history.logbook.${state}.title`)}
      message={t(`history.logbook.${state}.message`)}
    >
      {isFiltered ? (
        <AppButton mode="tonal" label={t('history.logbook.clearFilter')} onPress={onClearFilter} />
      ) : (
        <EmptyLogbookActions />
      )}
    </EmptyState>
  )
}

export function FlightList({ filter, isFiltered, onClearFilter }) {
  const { t } = useTranslation()

  const loadPage = useCallback(
    async (logbook, beforeId) => {
      const flights = await logbook.searchFlights({ ...filter, beforeId, limit: PAGE_SIZE })
      return { items: flights.map(createFeedItem), nextCursor: flights[PAGE_SIZE - 1]?.id ?? null }
    },
    [filter]
  )
  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'day' ? (
        <DayHeader dayStartMs={item.at} filter={filter} />
      ) : (
        <FlightRow flight={item.flight} sightings={item.sightings} searchText={filter.text} />
      ),
    [filter]
  )

  return (
    <FlightFeed
      loadPage={loadPage}
      renderItem={renderItem}
      emptyState={<NoFlights isFiltered={isFiltered} onClearFilter={onClearFilter} />}
      newItemsLabel={t('history.logbook.newItems')}
      hasStickyHeaders
    />
  )
}
