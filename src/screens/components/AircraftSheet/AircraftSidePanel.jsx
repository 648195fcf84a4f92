import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { COLORS, SIZES } from '../../../styles/tokens'
import { AircraftActions } from './AircraftActions'
import { AircraftDetails } from './AircraftDetails'
import { AircraftSummary } from './AircraftSummary'
import { NO_SHEET_COVER } from './SheetCoverContext'

/** The sheet's form in landscape: a panel at the right edge, over the traffic panel of a tablet. */
export function AircraftSidePanel({ aircraft, isOpen, isOnMapTab, onCoverChange, onClosed }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const panelWidth = SIZES.trafficPanel + insets.right

  useEffect(() => {
    if (!isOpen) {
      onClosed()
      return undefined
    }
    onCoverChange({ ...NO_SHEET_COVER, panelWidth })
    return () => onCoverChange(NO_SHEET_COVER)
  }, [isOpen, panelWidth, onCoverChange, onClosed])

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[
        styles.panel,
        { width: panelWidth, paddingTop: insets.top, paddingRight: insets.right }
      ]}
    >
      <ScrollView
        role="region"
        aria-label={t('live.sheet.label')}
        contentContainerStyle={styles.content}
      >
        <AircraftSummary aircraft={aircraft} isOnMapTab={isOnMapTab} />
        <AircraftDetails aircraft={aircraft} />
      </ScrollView>
      <AircraftActions aircraft={aircraft} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: COLORS.surface,
    borderLeftWidth: 1,
    borderColor: COLORS.outline
  },
  content: { paddingTop: SIZES.margin }
})
