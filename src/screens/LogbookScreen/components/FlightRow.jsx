import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getAircraftName, useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, FONTS, getAltitudeColor, SIZES } from '../../../styles/tokens'
import {
  AppText,
  EVENT_STYLES,
  Icon,
  Silhouette,
  Touchable,
  useLayout,
  ValueText
} from '../../../ui'
import { listSightingKinds } from '../../components/sightingKinds'
import { useAircraftDescription } from '../../components/useAircraftDescription'
import { useIsFlightLive } from '../../components/useIsFlightLive'
import { findSearchMatch } from '../findSearchMatch'
import { HighlightedText } from './HighlightedText'
import { useColumnStyles } from './useColumnStyles'

// A narrower row has no room for the silhouette beside 12-hour times.
const SILHOUETTE_MIN_WIDTH = 380

/** The operator or hex, when it is the only field of `flight` that `searchText` matches. */
function findUnlistedMatch(flight, searchText) {
  const isMatch = (value) => findSearchMatch(value, searchText) !== null
  if ([getAircraftName(flight), flight.registration, flight.typeCode].some(isMatch)) return null
  return [flight.operator, flight.hex.toUpperCase()].find(isMatch) ?? null
}

function Identity({ flight, kinds, searchText }) {
  const unlistedMatch = findUnlistedMatch(flight, searchText)
  const renderValue = (value, matchFontFamily = FONTS.monoBold) => (
    <HighlightedText value={value} searchText={searchText} matchFontFamily={matchFontFamily} />
  )
  return (
    <View style={commonStyles.fill}>
      <View style={styles.nameLine}>
        <AppText variant="callsign">{renderValue(getAircraftName(flight))}</AppText>
        {kinds.map((kind) => (
          <Icon
            key={kind}
            name={EVENT_STYLES[kind].icon}
            color={EVENT_STYLES[kind].color}
            size={15}
          />
        ))}
      </View>
      <AppText variant="monoCaption">
        {renderValue(flight.registration)}
        <AppText variant="caption"> · </AppText>
        {renderValue(flight.typeCode)}
      </AppText>
      {unlistedMatch && (
        <AppText variant="caption" numberOfLines={1}>
          {renderValue(unlistedMatch, FONTS.medium)}
        </AppText>
      )}
    </View>
  )
}

export function FlightRow({ flight, sightings, searchText }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMeasurement, formatTime, formatWithUnit, uses24HourClock } = useFormatters()
  const { width, isWide, hasLargeText } = useLayout()
  const columnStyles = useColumnStyles()
  const description = useAircraftDescription(flight)
  const isLive = useIsFlightLive(flight)
  const kinds = listSightingKinds(sightings)
  const first = formatTime(flight.firstSeenAt)
  const last = isLive ? t('history.live') : formatTime(flight.lastSeenAt)
  const hasSilhouette =
    isWide || (!hasLargeText && (uses24HourClock || width >= SILHOUETTE_MIN_WIDTH))
  const label = [
    getAircraftName(flight),
    flight.registration,
    flight.typeCode,
    t('history.range', { first, last }),
    ...kinds.map((kind) => t(`history.kinds.${kind}`)),
    flight.maxAltFt !== null &&
      `${t('history.flight.maxAltitude')} ${formatWithUnit('altitude', flight.maxAltFt)}`,
    flight.minDistNm !== null &&
      `${t('history.flight.closest')} ${formatWithUnit('distance', flight.minDistNm)}`
  ]

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
      style={styles.row}
    >
      <View style={styles.leading}>
        <View style={columnStyles.time}>
          <AppText variant="label" numberOfLines={1} style={!uses24HourClock && styles.longTime}>
            {first}
          </AppText>
          <AppText variant="caption" numberOfLines={1} color={isLive ? COLORS.success : null}>
            {last}
          </AppText>
        </View>
        {hasSilhouette && (
          <Silhouette name={flight.silhouette} color={getAltitudeColor(flight.maxAltFt)} />
        )}
        <Identity flight={flight} kinds={kinds} searchText={searchText} />
        {isWide && (
          <AppText numberOfLines={2} style={styles.description}>
            {description}
          </AppText>
        )}
      </View>
      <View style={columnStyles.measurements}>
        <ValueText
          {...formatMeasurement('altitude', flight.maxAltFt)}
          variant="label"
          numberOfLines={1}
          style={columnStyles.altitude}
        />
        <ValueText
          {...formatMeasurement('distance', flight.minDistNm)}
          variant="label"
          numberOfLines={1}
          style={columnStyles.distance}
        />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: COLORS.raised
  },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  longTime: { fontSize: 13 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  description: { flex: 1.4 }
})
