import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { SIZES } from '../../../styles/tokens'
import {
  DENSE_MAX_FONT_SCALE,
  MaxFontScaleContext,
  TabHeader,
  useLayout,
  useLogbookQuery
} from '../../../ui'
import { useLogbookFilter } from '../useLogbookFilter'
import { FilterBar } from './FilterBar'
import { FlightList } from './FlightList'
import { PlaybackButton } from './PlaybackButton'
import { SearchField } from './SearchField'

export function LogbookBrowser() {
  const { t } = useTranslation()
  const { isShort } = useLayout()
  const {
    filter,
    isFiltered,
    searchText,
    changeSearchText,
    submitSearch,
    updateFilter,
    clearFilter
  } = useLogbookFilter()
  const loadCount = useCallback((logbook) => logbook.countFlights(filter), [filter])
  const { data: total } = useLogbookQuery(loadCount)

  return (
    <>
      <TabHeader title={t('common.tabs.Logbook')}>
        <PlaybackButton filter={filter} isFiltered={isFiltered} />
      </TabHeader>
      <View style={[styles.controls, isShort && styles.singleRow]}>
        <SearchField
          text={searchText}
          onChangeText={changeSearchText}
          onSubmit={submitSearch}
          style={isShort && styles.shortSearch}
        />
        <FilterBar
          filter={filter}
          total={total}
          onChange={updateFilter}
          style={isShort && commonStyles.fill}
        />
      </View>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <FlightList filter={filter} isFiltered={isFiltered} onClearFilter={clearFilter} />
      </MaxFontScaleContext>
    </>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SIZES.margin, paddingBottom: 4, gap: 4 },
  singleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  shortSearch: { width: '38%' }
})
