import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getAircraftName } from '../../../i18n'
import { selectNextOverhead, setSelectedHex } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AppText, Badge, Touchable, useVisibleSelector } from '../../../ui'
import { ApproachCountdown } from '../../components/Approach/ApproachCountdown'
import { describeLookDirection } from '../../components/Approach/describeLookDirection'
import { SkyDial } from '../../components/Approach/SkyDial'

export function NextOverheadCard({ style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const aircraft = useVisibleSelector(selectNextOverhead)
  if (!aircraft) return null

  const { approach, typeCode } = aircraft
  return (
    <Touchable
      onPress={() => dispatch(setSelectedHex(aircraft.hex))}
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
