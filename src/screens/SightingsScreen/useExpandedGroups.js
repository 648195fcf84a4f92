import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useServices } from '../../session'
import { showToast } from '../../store/status'
import { applyFlightUpdates } from '../components/FlightFeed/feedItems'

/** The group, its loaded members, and an item of type `more` while members remain. */
function expandGroup(group, page, flightsById) {
  const members = applyFlightUpdates(page.cards, flightsById)
  const flightCount = group.flightCount - (page.cards.length - members.length)
  return [
    { ...group, flightCount, isExpanded: true },
    ...members.map((card) => ({ ...card, type: 'member', key: `member-${card.key}` })),
    ...(page.nextCursor ? [{ ...group, type: 'more', key: `more-${group.key}`, page }] : [])
  ]
}

/** The members of the expanded new-airframe groups, by day. `buildItems` is for `FlightFeed`. */
export function useExpandedGroups() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { logbook } = useServices()
  const [pagesByDay, setPagesByDay] = useState({})

  /** Expands a group, or appends to its loaded `page`. */
  const loadMembers = useCallback(
    async ({ dayStartMs, page }) => {
      try {
        const { cards, nextCursor } = await logbook.listNewAirframeCards({
          dayStartMs,
          cursor: page?.nextCursor
        })
        const nextPage = { cards: [...(page?.cards ?? []), ...cards], nextCursor }
        setPagesByDay((pages) => ({ ...pages, [dayStartMs]: nextPage }))
      } catch {
        dispatch(showToast({ message: t('history.queryError.title') }))
      }
    },
    [dispatch, logbook, t]
  )

  const collapseGroup = useCallback(
    ({ dayStartMs }) => setPagesByDay((pages) => ({ ...pages, [dayStartMs]: null })),
    []
  )

  const buildItems = useCallback(
    (cards, flightsById) =>
      applyFlightUpdates(cards, flightsById).flatMap((card) => {
        const page = pagesByDay[card.dayStartMs]
        return page ? expandGroup(card, page, flightsById) : card
      }),
    [pagesByDay]
  )

  return {
    hasExpandedGroup: Object.values(pagesByDay).some(Boolean),
    buildItems,
    loadMembers,
    collapseGroup,
    collapseAll: () => setPagesByDay({})
  }
}
