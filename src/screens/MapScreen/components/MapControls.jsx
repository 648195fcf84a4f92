import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectHome } from '../../../store/settings'
import { selectTrafficCondition, setFullScreen } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AltitudeLegend, GlobalActions, IconButton, useVisibleSelector } from '../../../ui'
import { SetHomeButton } from '../../components/SetHomeButton'
import { ConditionNotice } from '../../components/TrafficCondition/ConditionNotice'
import { NextOverheadCard } from './NextOverheadCard'
import { RecentPassesDialog } from './RecentPassesDialog'
import { StatusPill } from './StatusPill'

const ATTRIBUTION_HEIGHT = 22

function MapButtons({ isRow, onRecenter }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isRecentOpen, setIsRecentOpen] = useState(false)
  return (
    <View style={[styles.buttons, isRow && commonStyles.row]}>
      <IconButton
        mode="floating"
        icon="history"
        label={t('live.recent.title')}
        onPress={() => setIsRecentOpen(true)}
      />
      <IconButton
        mode="floating"
        icon="fullscreen"
        label={t('live.fullScreen.enter')}
        onPress={() => dispatch(setFullScreen(true))}
      />
      <IconButton
        mode="floating"
        icon="crosshairs-gps"
        color={COLORS.primary}
        label={t('live.recentre')}
        onPress={onRecenter}
      />
      {isRecentOpen && <RecentPassesDialog onDismiss={() => setIsRecentOpen(false)} />}
    </View>
  )
}

/**
 * Everything over the map. `isWide` and `isCompact` describe the width and the low height of the
 * uncovered map. With `isCovered`, the sheet leaves no room for the bottom controls.
 */
export function MapControls({ insets, isWide, isCompact, isCovered, onRecenter }) {
  const { units } = useFormatters()
  const home = useSelector(selectHome)
  const condition = useVisibleSelector(selectTrafficCondition)
  const isStrip = isCompact && isWide
  const BottomCard = home ? NextOverheadCard : SetHomeButton

  return (
    <View style={[styles.area, insets]}>
      <View style={styles.topBar}>
        <View style={styles.pill}>
          <StatusPill />
        </View>
        <GlobalActions mode="floating" />
      </View>
      {condition && <ConditionNotice condition={condition} />}
      {!isCovered && (
        <View style={styles.bottom}>
          <View style={styles.bottomRow}>
            <View style={[styles.bottomLeft, isStrip && styles.bottomStrip]}>
              {!condition && (
                <AltitudeLegend
                  units={units}
                  style={[styles.legend, isStrip && styles.stripLegend]}
                />
              )}
              {!condition && isWide && (
                <BottomCard
                  style={[styles.card, isCompact ? commonStyles.fill : styles.stackedCard]}
                />
              )}
            </View>
            <MapButtons isRow={isCompact && condition !== null} onRecenter={onRecenter} />
          </View>
          {!condition && !isWide && !isCompact && <BottomCard />}
        </View>
      )}
    </View>
  )
}

// Containers are `box-none`, so that touches between the controls reach the map.
const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    paddingHorizontal: SIZES.margin,
    paddingTop: 8,
    paddingBottom: ATTRIBUTION_HEIGHT,
    gap: 8,
    pointerEvents: 'box-none'
  },
  topBar: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  pill: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  bottom: { flex: 1, justifyContent: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  bottomRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  bottomLeft: { flex: 1, alignItems: 'flex-start', gap: 8, pointerEvents: 'box-none' },
  bottomStrip: { flexDirection: 'row-reverse', alignItems: 'flex-end', justifyContent: 'flex-end' },
  stripLegend: { alignSelf: 'flex-end' },
  legend: { pointerEvents: 'none' },
  buttons: { gap: 8, pointerEvents: 'box-none' },
  card: { maxWidth: 360 },
  stackedCard: { width: '100%' }
})
