import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'react-redux'

import { getAircraftName } from '../../../i18n'
import { selectNextOverhead, setSelectedHex } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AppText, Badge, Touchable, useNowMs } from '../../../ui'
import { ApproachCountdown } from '../../components/Approach/ApproachCountdown'
import { describeLookDirection } from '../../components/Approach/describeLookDirection'
import { SkyDial } from '../../components/Approach/SkyDial'

/** Reads the store at each tick of its countdown, so that polls do not render it a second time. */
export function NextOverheadCard({ style }) {
  const { t } = useTranslation()
  const store = useStore()
  const nowMs = useNowMs()
  const aircraft = selectNextOverhead(store.getState())
  if (!aircraft) return null

  const { hex, typeCode, approach } = aircraft
  return (
    <Touchable
      onPress={() => store.dispatch(setSelectedHex(hex))}
      style={[commonStyles.floating, styles.card, style]}
    >
      <SkyDial approach={approach} size={48} />
      <View style={commonStyles.fill}>
        <AppText variant="overline">{t('live.approach.next')}</AppText>
        <View style={commonStyles.wrappingRow}>
          <AppText variant="callsign">{getAircraftName(aircraft)}</AppText>
          {typeCode && <Badge label={typeCode} />}
        </View>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {describeLookDirection(approach, t)}
        </AppText>
      </View>
      <ApproachCountdown remainingMs={approach.at - nowMs} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    borderRadius: SIZES.cardRadius,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: SIZES.margin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12
  }
})
