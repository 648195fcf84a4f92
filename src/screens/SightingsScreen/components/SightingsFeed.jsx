import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { SIZES } from '../../../styles/tokens'
import { AppButton, SectionHeader } from '../../../ui'
import { FlightFeed } from '../../components/FlightFeed/FlightFeed'
import { useExpandedGroups } from '../useExpandedGroups'
import { NewAirframeRow } from './NewAirframeRow'
import { NewAirframesCard } from './NewAirframesCard'
import { NoSightings } from './NoSightings'
import { SightingCard } from './SightingCard'

const WITH_WEEKDAY = { hasWeekday: true }

function DayHeader({ dayStartMs }) {
  const { formatDate, formatDay } = useFormatters()
  const title = formatDay(dayStartMs, WITH_WEEKDAY)
  const date = formatDate(dayStartMs, WITH_WEEKDAY)
  return <SectionHeader title={title} detail={date === title ? null : date} />
}

function FeedRow({ item, kind, onLoadMembers, onCollapse }) {
  const { t } = useTranslation()
  switch (item.type) {
    case 'day':
      return <DayHeader dayStartMs={item.at} />
    case 'newAirframes': {
      const toggleGroup = item.isExpanded ? onCollapse : onLoadMembers
      return <NewAirframesCard group={item} onPress={() => toggleGroup(item)} />
    }
    case 'member':
      return <NewAirframeRow card={item} />
    case 'more':
      return (
        <AppButton
          mode="text"
          label={t('history.sightings.showMore')}
          onPress={() => onLoadMembers(item)}
        />
      )
    default:
      return <SightingCard card={item} filterKind={kind} />
  }
}

export function SightingsFeed({ kind, onShowAll }) {
  const { t } = useTranslation()
  const { hasExpandedGroup, buildItems, loadMembers, collapseGroup, collapseAll } =
    useExpandedGroups()

  const loadPage = useCallback(
    async (logbook, cursor) => {
      const { cards, nextCursor } = await logbook.listSightingCards({ kind, cursor })
      return { items: cards, nextCursor }
    },
    [kind]
  )
  const renderItem = useCallback(
    ({ item }) => (
      <View style={[commonStyles.contentColumn, styles.row]}>
        <FeedRow item={item} kind={kind} onLoadMembers={loadMembers} onCollapse={collapseGroup} />
      </View>
    ),
    [kind, loadMembers, collapseGroup]
  )

  return (
    <FlightFeed
      loadPage={loadPage}
      buildItems={buildItems}
      renderItem={renderItem}
      emptyState={<NoSightings kind={kind} onShowAll={onShowAll} />}
      newItemsLabel={t('history.sightings.newItems')}
      isPinned={hasExpandedGroup}
      onUnpin={collapseAll}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SIZES.margin, paddingBottom: 8 }
})
