import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getAircraftName, MISSING_VALUE, useFormatters } from '../../../i18n'
import { useServices } from '../../../session'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, getAircraftColor, SIZES } from '../../../styles/tokens'
import { getCompassPoint } from '../../../tools/geo'
import { AppText, Icon, Silhouette, Touchable, useNowMs, ValueText } from '../../../ui'
import { AircraftFlag } from '../AircraftFlag'
import { useColumnWidths } from './useColumnWidths'

const LEVEL_MAX_RATE_FPM = 128

function AgeText({ seenAt }) {
  const { formatAge } = useFormatters()
  return <AppText variant="caption">{formatAge(useNowMs() - seenAt)}</AppText>
}

function VerticalRateText({ vertRateFpm }) {
  const { t } = useTranslation()
  const { formatMeasurement } = useFormatters()
  if (vertRateFpm === null) return <AppText variant="caption">{MISSING_VALUE}</AppText>
  if (Math.abs(vertRateFpm) <= LEVEL_MAX_RATE_FPM) {
    return <AppText variant="caption">{t('live.traffic.level')}</AppText>
  }
  return (
    <View style={styles.rate}>
      <Icon name={vertRateFpm > 0 ? 'arrow-top-right' : 'arrow-bottom-right'} size={12} />
      <AppText variant="caption">
        {formatMeasurement('verticalRate', Math.abs(vertRateFpm)).text}
      </AppText>
    </View>
  )
}

function NameCell({ aircraft }) {
  const { reference } = useServices()
  return (
    <View style={styles.identity}>
      <AppText numberOfLines={1}>{aircraft.operator}</AppText>
      <AppText variant="caption" numberOfLines={1}>
        {reference?.getTypeName(aircraft.typeCode)}
      </AppText>
    </View>
  )
}

function Cell({ width, measurement, color, children }) {
  return (
    <View style={[styles.cell, { width }]}>
      <ValueText variant="label" color={color} numberOfLines={1} {...measurement} />
      {children}
    </View>
  )
}

export const TrafficRow = memo(function TrafficRow({ aircraft, isSelected, showsNames, onSelect }) {
  const { t } = useTranslation()
  const { formatAltitude, formatDegrees, formatMeasurement } = useFormatters()
  const columnWidths = useColumnWidths()
  const { registration, typeCode, bearingDeg } = aircraft
  const isStale = aircraft.state === 'stale'
  const color = isStale ? COLORS.textMuted : COLORS.text
  const direction = bearingDeg === null ? MISSING_VALUE : getCompassPoint(bearingDeg)

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onSelect(aircraft.hex)}
      style={[styles.row, aircraft.isEmergency && styles.emergency, isSelected && styles.selected]}
    >
      <Silhouette
        name={aircraft.silhouette}
        color={getAircraftColor(aircraft)}
        trackDeg={aircraft.trackDeg}
      />
      <View style={styles.identity}>
        <View style={styles.nameLine}>
          <AppText variant="callsign" color={color} numberOfLines={1} style={commonStyles.shrink}>
            {getAircraftName(aircraft)}
          </AppText>
          <AircraftFlag aircraft={aircraft} />
        </View>
        <AppText variant="monoCaption" numberOfLines={2}>
          {registration ?? MISSING_VALUE}
          <AppText variant="caption">{' · '}</AppText>
          {typeCode ?? MISSING_VALUE}
        </AppText>
      </View>
      {showsNames && <NameCell aircraft={aircraft} />}
      <Cell width={columnWidths.altitude} measurement={formatAltitude(aircraft)} color={color}>
        {isStale ? (
          <AgeText seenAt={aircraft.seenAt} />
        ) : (
          <VerticalRateText vertRateFpm={aircraft.vertRateFpm} />
        )}
      </Cell>
      <Cell
        width={columnWidths.speed}
        measurement={formatMeasurement('speed', aircraft.gsKt)}
        color={color}
      >
        <AppText variant="caption">{formatDegrees(aircraft.trackDeg)}</AppText>
      </Cell>
      <Cell
        width={columnWidths.distance}
        measurement={formatMeasurement('distance', aircraft.distanceNm)}
        color={color}
      >
        <AppText variant="caption" numberOfLines={1}>
          {aircraft.lat === null ? t('live.traffic.noPosition') : direction}
        </AppText>
      </Cell>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingLeft: 12,
    paddingRight: SIZES.margin,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: COLORS.raised
  },
  emergency: { backgroundColor: COLORS.dangerFill },
  selected: { backgroundColor: COLORS.primaryContainer },
  identity: { flex: 1, marginLeft: 10 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  cell: { alignItems: 'flex-end' },
  rate: { flexDirection: 'row', alignItems: 'center', gap: 2 }
})
