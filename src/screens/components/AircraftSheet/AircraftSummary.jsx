import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getAircraftName, joinParts, MISSING_VALUE } from '../../../i18n'
import { useServices } from '../../../session'
import { setSelectedHex } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, getAircraftColor, SIZES } from '../../../styles/tokens'
import { AppText, Badge, IconButton, IconTile, RouteLine, Silhouette } from '../../../ui'
import { AircraftFlag } from '../AircraftFlag'
import { MotionCard } from './MotionCard'

/** The part of the sheet that shows when it is half open. */
export function AircraftSummary({ aircraft, isOnMapTab, onLayout }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { reference } = useServices()
  const name = getAircraftName(aircraft)
  const description = aircraft.operator ?? reference?.getTypeName(aircraft.typeCode)
  const color = getAircraftColor(aircraft)

  return (
    <View onLayout={onLayout} style={styles.summary}>
      <View style={styles.header}>
        <IconTile color={color} size={48}>
          <Silhouette
            name={aircraft.silhouette}
            color={color}
            size={32}
            trackDeg={aircraft.trackDeg}
          />
        </IconTile>
        <View style={styles.titles}>
          <View style={commonStyles.wrappingRow}>
            <AppText variant="callsignLarge" role="heading" maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
            {aircraft.typeCode && <Badge label={aircraft.typeCode} />}
            <AircraftFlag aircraft={aircraft} />
          </View>
          <AppText color={COLORS.textMuted} numberOfLines={1}>
            {joinParts(description, aircraft.registration !== name && aircraft.registration) ||
              MISSING_VALUE}
          </AppText>
        </View>
        {!isOnMapTab && aircraft.lat !== null && (
          <IconButton
            icon="map-marker-radius-outline"
            label={t('live.showOnMap')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
          />
        )}
        <IconButton
          icon="close"
          label={t('common.close')}
          color={COLORS.textMuted}
          onPress={() => dispatch(setSelectedHex(null))}
        />
      </View>
      {aircraft.route && <RouteLine route={aircraft.route} position={aircraft} />}
      <MotionCard aircraft={aircraft} />
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SIZES.margin, paddingBottom: 4, gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  titles: { flex: 1, marginLeft: 12 }
})
