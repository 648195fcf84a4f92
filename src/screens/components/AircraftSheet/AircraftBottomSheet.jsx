import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { Touchable, useLayout } from '../../../ui'
import { AircraftActions } from './AircraftActions'
import { AircraftDetails } from './AircraftDetails'
import { AircraftSummary } from './AircraftSummary'
import { NO_SHEET_COVER } from './SheetCoverContext'

const HANDLE_HEIGHT = 24
const HALF_OPEN_MAX_FRACTION = 0.62
// Starting values, replaced by the measured ones after the first layout.
const ESTIMATED_SUMMARY_HEIGHT = 220
const ESTIMATED_FOOTER_HEIGHT = 72

// The sheet takes its handle and footer as component types, so their props arrive by context.
const SheetPartsContext = createContext(null)

function Handle() {
  const { t } = useTranslation()
  const { onToggle } = useContext(SheetPartsContext)
  return (
    <Touchable
      aria-label={t('live.sheet.handle')}
      android_ripple={null}
      hitSlop={12}
      onPress={onToggle}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Touchable>
  )
}

function Footer(footerProps) {
  const { aircraft, onFooterLayout } = useContext(SheetPartsContext)
  return (
    <BottomSheetFooter {...footerProps}>
      <AircraftActions aircraft={aircraft} onLayout={onFooterLayout} />
    </BottomSheetFooter>
  )
}

/** Half open it shows the summary and the buttons; fully open, everything. */
export function AircraftBottomSheet({
  aircraft,
  isOpen,
  isOnMapTab,
  areaHeight,
  onCoverChange,
  onClosed
}) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { height: windowHeight } = useLayout()
  const sheetRef = useRef(null)
  const [snapIndex, setSnapIndex] = useState(0)
  const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_SUMMARY_HEIGHT)
  const [footerHeight, setFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT)
  const halfOpenHeight = Math.round(
    Math.min(HANDLE_HEIGHT + summaryHeight + footerHeight, windowHeight * HALF_OPEN_MAX_FRACTION)
  )
  const snapPoints = useMemo(() => [halfOpenHeight, '100%'], [halfOpenHeight])

  useEffect(() => {
    if (!isOpen) {
      const sheet = sheetRef.current
      sheet.close()
      // Another selection during the closing animation opens the sheet again.
      return () => sheet.snapToIndex(0)
    }
  }, [isOpen])

  useEffect(() => {
    if (!isOpen) return undefined
    onCoverChange({ ...NO_SHEET_COVER, sheetTop: areaHeight - halfOpenHeight })
    return () => onCoverChange(NO_SHEET_COVER)
  }, [isOpen, areaHeight, halfOpenHeight, onCoverChange])

  const parts = {
    aircraft,
    onToggle: () => sheetRef.current.snapToIndex(snapIndex === 0 ? 1 : 0),
    onFooterLayout: (event) => setFooterHeight(event.nativeEvent.layout.height)
  }

  return (
    <SheetPartsContext value={parts}>
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        topInset={insets.top + 8}
        enableDynamicSizing={false}
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        footerComponent={Footer}
        backgroundComponent={Background}
        onChange={setSnapIndex}
        onClose={onClosed}
      >
        <BottomSheetScrollView>
          <View
            role="region"
            aria-label={t('live.sheet.label')}
            style={[commonStyles.contentColumn, { paddingBottom: footerHeight }]}
          >
            <AircraftSummary
              aircraft={aircraft}
              isOnMapTab={isOnMapTab}
              onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}
            />
            <AircraftDetails aircraft={aircraft} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetPartsContext>
  )
}

function Background({ style }) {
  return <View style={[style, styles.background]} />
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: COLORS.surface,
    borderTopLeftRadius: SIZES.sheetRadius,
    borderTopRightRadius: SIZES.sheetRadius,
    boxShadow: `0 -1px 0 ${COLORS.outline}`,
    pointerEvents: 'none'
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 32, height: 4, borderRadius: 2, backgroundColor: COLORS.fieldBorder }
})
