import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettings, updateSettings } from '../../../store/settings'
import { selectFilteredAircraft, selectSelectedHex, setSelectedHex } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { AppText, DENSE_MAX_FONT_SCALE, MaxFontScaleContext, useVisibleSelector } from '../../../ui'
import { sortAircraft } from './sortAircraft'
import { TrafficHeader } from './TrafficHeader'
import { TrafficRow } from './TrafficRow'

// Rows change order with every poll; following one of them would scroll the list by itself.
const FIXED_SCROLL_POSITION = { disabled: true }
const DRAW_DISTANCE = 120

const getRowKey = (aircraft) => aircraft.hex

function EmptyTableText() {
  const { t } = useTranslation()
  return <AppText style={styles.emptyText}>{t('live.traffic.empty')}</AppText>
}

/** The sortable table of live aircraft. `showsNames` adds the operator and the name of the type. */
export function TrafficTable({ showsNames = false }) {
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const aircraftList = useVisibleSelector(selectFilteredAircraft)
  const selectedHex = useVisibleSelector(selectSelectedHex)
  const sort = useSelector((state) => selectSettings(state).trafficSort)
  const rows = useMemo(() => sortAircraft(aircraftList, sort), [aircraftList, sort])

  const selectAircraft = useCallback((hex) => dispatch(setSelectedHex(hex)), [dispatch])
  const changeSort = useCallback(
    (trafficSort) => dispatch(updateSettings({ trafficSort })),
    [dispatch]
  )
  const renderRow = useCallback(
    ({ item }) => (
      <TrafficRow
        aircraft={item}
        isSelected={item.hex === selectedHex}
        showsNames={showsNames}
        onSelect={selectAircraft}
      />
    ),
    [selectedHex, showsNames, selectAircraft]
  )

  return (
    <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
      <View style={commonStyles.fill}>
        <TrafficHeader sort={sort} onSortChange={changeSort} />
        <FlashList
          key={`${sort.column} ${sort.isDescending}`}
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          ListEmptyComponent={EmptyTableText}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </View>
    </MaxFontScaleContext>
  )
}

const styles = StyleSheet.create({
  emptyText: { padding: 24, textAlign: 'center' }
})
