import { useCallback, useContext, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectHome } from '../../../store/settings'
import { selectIsFullScreen, selectSelectedHex, setSelectedHex } from '../../../store/traffic'
import { SIZES } from '../../../styles/tokens'
import {
  DENSE_MAX_FONT_SCALE,
  MapView,
  MaxFontScaleContext,
  useIsVisible,
  useLayout
} from '../../../ui'
import { SheetCoverContext } from '../../components/AircraftSheet/SheetCoverContext'
import { useCoverageOutlines } from '../useCoverageOutlines'
import { useLiveTrafficSource } from '../useLiveTrafficSource'
import { MapControls } from './MapControls'
import { getDisplayPanelInsets, RadarDisplay } from './RadarDisplay'
import { StatusBarShade } from './StatusBarShade'

const TOP_BAR_HEIGHT = SIZES.touchTarget + 16
const COMPACT_MAX_HEIGHT = 400
const WIDE_MIN_WIDTH = 620

/**
 * The live map under its controls. `listDirection` says where the traffic pane adjoins it, if at
 * all.
 */
export function LiveMap({ listDirection, style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const safeInsets = useSafeAreaInsets()
  const { isLandscape, ...windowSize } = useLayout()
  const { units, languageTag } = useFormatters()
  const { sheetTop, panelWidth } = useContext(SheetCoverContext)
  const home = useSelector(selectHome)
  const selectedHex = useSelector(selectSelectedHex)
  const isFullScreen = useSelector(selectIsFullScreen)
  const mapRef = useRef(null)
  const [{ width, height }, setSize] = useState(windowSize)
  const [tapCount, setTapCount] = useState(0)
  const recenterMap = useCallback(() => mapRef.current.recenter(), [])

  const sheetOverlap = Math.max(0, height - sheetTop)
  const controlInsets = {
    top: safeInsets.top,
    left: safeInsets.left,
    right: listDirection === 'row' ? 0 : Math.max(safeInsets.right, panelWidth),
    bottom: listDirection === 'column' ? 0 : safeInsets.bottom
  }
  const isCompact = height - controlInsets.top < COMPACT_MAX_HEIGHT
  const displayInsets = isFullScreen
    ? getDisplayPanelInsets(isLandscape, safeInsets)
    : controlInsets
  const mapInsets = {
    top: controlInsets.top + (isFullScreen ? 0 : TOP_BAR_HEIGHT),
    left: controlInsets.left,
    right: Math.max(controlInsets.right, displayInsets.right),
    bottom: Math.max(displayInsets.bottom, sheetOverlap)
  }

  return (
    <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={t('live.mapLabel')}
        isVisible={useIsVisible()}
        home={home}
        units={units}
        languageTag={languageTag}
        insets={mapInsets}
        trafficSource={useLiveTrafficSource()}
        coverageOutlines={useCoverageOutlines()}
        selectedHex={selectedHex}
        showsCompass={isFullScreen}
        onSelect={(hex) => dispatch(setSelectedHex(hex))}
        onTap={() => setTapCount((count) => count + 1)}
      />
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        {isFullScreen ? (
          <RadarDisplay mapTapCount={tapCount} />
        ) : (
          <>
            <StatusBarShade height={safeInsets.top} />
            <MapControls
              insets={controlInsets}
              isWide={width - controlInsets.left - controlInsets.right >= WIDE_MIN_WIDTH}
              isCompact={isCompact}
              isCovered={sheetOverlap > 0 || (isCompact && panelWidth > 0)}
              onRecenter={recenterMap}
            />
          </>
        )}
      </MaxFontScaleContext>
    </View>
  )
}
