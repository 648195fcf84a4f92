import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch } from 'react-redux'

import { getAircraftName } from '../../../i18n'
import { selectNextOverhead, setSelectedHex } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { SECOND_MS } from '../../../tools/time'
import { AppText, Badge, Touchable, useVisibleSelector } from '../../../ui'
import { ApproachCountdown } from '../../components/Approach/ApproachCountdown'
import { describeLookDirection } from '../../components/Approach/describeLookDirection'
import { SkyDial } from '../../components/Approach/SkyDial'

const ALTITUDE_STEP_FT = 100

/** The card's values at the precision that it shows, so that most polls do not render it. */
function selectCardValues(state) {
  const aircraft = selectNextOverhead(state)
  if (!aircraft) return null
  const { at, bearingDeg, elevationDeg, altFt } = aircraft.approach
  return {
    hex: aircraft.hex,
    name: getAircraftName(aircraft),
    typeCode: aircraft.typeCode,
    at: Math.round(at / SECOND_MS) * SECOND_MS,
    bearingDeg: Math.round(bearingDeg),
    elevationDeg: elevationDeg && Math.round(elevationDeg),
    altFt: altFt && Math.floor(altFt / ALTITUDE_STEP_FT) * ALTITUDE_STEP_FT
  }
}

export function NextOverheadCard({ style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const values = useVisibleSelector(selectCardValues, shallowEqual)
  if (!values) return null

  const { hex, name, typeCode, ...approach } = values
  return (
    <Touchable
      onPress={() => dispatch(setSelectedHex(hex))}
      style={[commonStyles.floating, styles.card, style]}
    >
      <SkyDial approach={approach} size={48} />
      <View style={commonStyles.fill}>
        <AppText variant="overline">{t('live.approach.next')}</AppText>
        <View style={commonStyles.wrappingRow}>
          <AppText variant="callsign">{name}</AppText>
          {typeCode && <Badge label={typeCode} />}
        </View>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {describeLookDirection(approach, t)}
        </AppText>
      </View>
      <ApproachCountdown at={approach.at} />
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
