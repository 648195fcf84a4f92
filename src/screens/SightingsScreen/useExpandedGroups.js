import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useServices } from '../../session'
import { showToast } from '../../store/status'
import { applyFlightUpdates } from '../components/FlightFeed/feedItems'

/**
 * The items of `group`: its card without the members that were deleted since the feed froze, then,
 * while it `isExpanded`, its members and an item of type `more` if there is a next page.
 */
function buildGroupItems(group, { page, loadedIds, isExpanded }, flightsById) {
  const members = applyFlightUpdates(page.cards, flightsById)
  const deletedCount = [...loadedIds].filter((id) => flightsById.get(id) === null).length
  const flightCount = group.flightCount - deletedCount
  if (flightCount <= 0) return []

  const sampleFlights =
    deletedCount === 0
      ? group.sampleFlights
      : members.slice(0, group.sampleFlights.length).map(({ flight }) => flight)
  const card = { ...group, flightCount, sampleFlights, isExpanded }
  if (!isExpanded) return [card]
  return [
    card,
    ...members.map((member) => ({ ...member, type: 'member', key: `member-${member.key}` })),
    ...(page.nextCursor ? [{ ...group, type: 'more', key: `more-${group.key}`, page }] : [])
  ]
}

/** The state of a group after `page` was loaded. `loadedIds` also holds those of earlier loads. */
function expandGroup(groupState, page) {
  const flightIds = page.cards.map(({ flight }) => flight.id)
  const loadedIds = new Set([...(groupState?.loadedIds ?? []), ...flightIds])
  return { page, loadedIds, isExpanded: true }
}

/** The members of the expanded new-airframe groups, by day. `buildItems` is for `FlightFeed`. */
export function useExpandedGroups() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { logbook } = useServices()
  const [statesByDay, setStatesByDay] = useState({})

  /** Expands a group, or appends to its loaded `page`. */
  const loadMembers = useCallback(
    async ({ dayStartMs, page }) => {
      try {
        const { cards, nextCursor } = await logbook.listNewAirframeCards({
          dayStartMs,
          cursor: page?.nextCursor
        })
        const nextPage = { cards: [...(page?.cards ?? []), ...cards], nextCursor }
        setStatesByDay((states) => ({
          ...states,
          [dayStartMs]: expandGroup(states[dayStartMs], nextPage)
        }))
      } catch {
        dispatch(showToast({ message: t('history.queryError.title') }))
      }
    },
    [dispatch, logbook, t]
  )

  const collapseGroup = useCallback(
    ({ dayStartMs }) =>
      setStatesByDay((states) => ({
        ...states,
        [dayStartMs]: { ...states[dayStartMs], isExpanded: false }
      })),
    []
  )

  const buildItems = useCallback(
    (cards, flightsById) =>
      applyFlightUpdates(cards, flightsById).flatMap((card) => {
        const groupState = statesByDay[card.dayStartMs]
        return groupState ? buildGroupItems(card, groupState, flightsById) : card
      }),
    [statesByDay]
  )

  const collapseAll = useCallback(() => setStatesByDay({}), [])

  return {
    hasExpandedGroup: Object.values(statesByDay).some(({ isExpanded }) => isExpanded),
    buildItems,
    loadMembers,
    collapseGroup,
    collapseAll
  }
}
