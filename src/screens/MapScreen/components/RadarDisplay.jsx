import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { usePlatform } from '../../../session'
import { selectSelectedHex, selectTrafficCondition, setFullScreen } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, FONTS, SIZES } from '../../../styles/tokens'
import { SECOND_MS } from '../../../tools/time'
import {
  AltitudeLegend,
  AppText,
  IconButton,
  Logo,
  useBackHandler,
  useLayout,
  useVisibleSelector
} from '../../../ui'
import { ConditionNotice } from '../../components/TrafficCondition/ConditionNotice'
import { RadarDisplayPanel } from './RadarDisplayPanel'

const PANEL_WIDTH = 300
const PANEL_HEIGHT = 270
const EXIT_BUTTON_TIMEOUT_MS = 5 * SECOND_MS

/** The right and bottom borders of the map that the panel covers. */
export function getDisplayPanelInsets(isLandscape, safeInsets) {
  return {
    right: safeInsets.right + (isLandscape ? PANEL_WIDTH + SIZES.margin : 0),
    bottom: safeInsets.bottom + (isLandscape ? 0 : PANEL_HEIGHT + SIZES.margin)
  }
}

/** True for a few seconds after mounting and after each change of `tapCount`. */
function useIsRecentlyTapped(tapCount) {
  const { clock } = usePlatform()
  const [expiredTapCount, setExpiredTapCount] = useState(null)
  useEffect(() => {
    const timerId = clock.setTimeout(() => setExpiredTapCount(tapCount), EXIT_BUTTON_TIMEOUT_MS)
    return () => clock.clearTimeout(timerId)
  }, [clock, tapCount])
  return expiredTapCount !== tapCount
}

/** The overlay of the full-screen radar display. */
export function RadarDisplay({ mapTapCount }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const safeInsets = useSafeAreaInsets()
  const { isLandscape } = useLayout()
  const { units } = useFormatters()
  const isFocused = useIsFocused()
  const hasSelection = useSelector(selectSelectedHex) !== null
  const condition = useVisibleSelector(selectTrafficCondition)
  const showsExitButton = useIsRecentlyTapped(mapTapCount)

  const exitFullScreen = useCallback(() => dispatch(setFullScreen(false)), [dispatch])
  useBackHandler(!hasSelection, exitFullScreen)
  useEffect(() => {
    if (!isFocused) exitFullScreen()
  }, [isFocused, exitFullScreen])

  const exitAction = { name: 'activate', label: t('live.fullScreen.exit') }
  return (
    <View style={[styles.area, safeInsets, isLandscape && styles.landscapeArea]}>
      <View style={styles.mapColumn}>
        <View style={styles.topBar}>
          {/* Screen readers cannot tap the map, so the name has an accessibility action that exits. */}
          <View
            accessible
            accessibilityHint={exitAction.label}
            accessibilityActions={[exitAction]}
            onAccessibilityAction={exitFullScreen}
            style={[commonStyles.row, styles.brand]}
          >
            <Logo size={32} />
            <AppText variant="value" color={COLORS.textSecondary} style={styles.wordmark}>
              {t('common.appName')}
            </AppText>
          </View>
          {showsExitButton && (
            <IconButton
              mode="floating"
              icon="fullscreen-exit"
              label={exitAction.label}
              onPress={exitFullScreen}
            />
          )}
        </View>
        {condition && <ConditionNotice condition={condition} />}
        <AltitudeLegend
          units={units}
          style={[styles.legend, !isLandscape && styles.raisedLegend]}
        />
      </View>
      <RadarDisplayPanel style={isLandscape ? styles.sidePanel : styles.bottomPanel} />
    </View>
  )
}

const styles = StyleSheet.create({
  area: { position: 'absolute', padding: SIZES.margin, pointerEvents: 'box-none' },
  landscapeArea: { flexDirection: 'row', gap: SIZES.margin },
  mapColumn: { flex: 1, gap: 8, pointerEvents: 'box-none' },
  topBar: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none'
  },
  brand: { padding: 4, paddingRight: 12, borderRadius: 12, backgroundColor: COLORS.surface },
  wordmark: { fontFamily: FONTS.slab },
  legend: { position: 'absolute', left: 0, bottom: 8, pointerEvents: 'none' },
  raisedLegend: { bottom: 24 },
  sidePanel: { width: PANEL_WIDTH },
  bottomPanel: { height: PANEL_HEIGHT }
})
