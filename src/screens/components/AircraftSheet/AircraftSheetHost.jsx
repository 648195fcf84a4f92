import { useCallback, useEffect, useState } from 'react'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  markAsStale,
  selectSelectedAircraft,
  selectSelectedHex,
  setSelectedHex
} from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { useBackHandler, useLayout, useVisibleSelector } from '../../../ui'
import { AircraftBottomSheet } from './AircraftBottomSheet'
import { AircraftSidePanel } from './AircraftSidePanel'
import { NO_SHEET_COVER, SheetCoverContext } from './SheetCoverContext'

/**
 * Shows the selected aircraft, and keeps its last state after it is removed and while the sheet
 * closes.
 */
function SelectedAircraft({ isOnMapTab, areaHeight, onCoverChange }) {
  const dispatch = useDispatch()
  const { isWide, isLandscape } = useLayout()
  const isOpen = useSelector(selectSelectedHex) !== null
  const liveAircraft = useVisibleSelector(selectSelectedAircraft)
  const [lastAircraft, setLastAircraft] = useState(null)
  if (liveAircraft && liveAircraft !== lastAircraft) setLastAircraft(liveAircraft)

  const clearSelection = useCallback(() => dispatch(setSelectedHex(null)), [dispatch])
  const handleClosed = useCallback(() => {
    clearSelection()
    setLastAircraft(null)
  }, [clearSelection])
  useBackHandler(isOpen, clearSelection)

  // The aircraft can be removed while another tab is open, which leaves nothing to show.
  const isLive = useSelector((state) => selectSelectedAircraft(state) !== null)
  useEffect(() => {
    if (isOpen && !isLive && !lastAircraft) clearSelection()
  }, [isOpen, isLive, lastAircraft, clearSelection])

  if (!lastAircraft) return null
  const isRemoved = isOpen && !liveAircraft
  const Container = isWide && isLandscape ? AircraftSidePanel : AircraftBottomSheet
  return (
    <Container
      aircraft={isRemoved ? markAsStale(lastAircraft) : lastAircraft}
      isOpen={isOpen}
      isOnMapTab={isOnMapTab}
      areaHeight={areaHeight}
      onCoverChange={onCoverChange}
      onClosed={handleClosed}
    />
  )
}

/** Lays the aircraft sheet over `children` while `tabName` is one of the live tabs. */
export function AircraftSheetHost({ tabName, children }) {
  const [cover, setCover] = useState(NO_SHEET_COVER)
  const [areaHeight, setAreaHeight] = useState(0)
  return (
    <View
      style={commonStyles.fill}
      onLayout={(event) => setAreaHeight(event.nativeEvent.layout.height)}
    >
      <SheetCoverContext value={cover}>{children}</SheetCoverContext>
      {(tabName === 'Map' || tabName === 'Traffic') && (
        <SelectedAircraft
          isOnMapTab={tabName === 'Map'}
          areaHeight={areaHeight}
          onCoverChange={setCover}
        />
      )}
    </View>
  )
}
