import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  getAircraftName,
  joinMeasurement,
  joinParts,
  MISSING_VALUE,
  useFormatters
} from '../../../i18n'
import { selectHome } from '../../../store/settings'
import { selectFilteredAircraft, setSelectedHex } from '../../../store/traffic'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { MINUTE_MS, SECOND_MS } from '../../../tools/time'
import {
  AppText,
  Card,
  Icon,
  SectionHeader,
  Stat,
  useLayout,
  useLogbookQuery,
  useNowMs,
  useVisibleSelector
} from '../../../ui'
import { SetHomeButton } from '../../components/SetHomeButton'
import { NearbyAircraftRow } from './NearbyAircraftRow'

const NEAREST_COUNT = 5

const countFlightsToday = (logbook) => logbook.countFlightsToday()

function findNearestAircraft(aircraftList) {
  return aircraftList
    .filter(({ distanceNm, isSurfaceObject }) => distanceNm !== null && !isSurfaceObject)
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .slice(0, NEAREST_COUNT)
}

function Clock({ isLarge }) {
  const { formatDateParts, formatTime, uses24HourClock } = useFormatters()
  const nowMs = useNowMs()
  const seconds = Math.floor((nowMs % MINUTE_MS) / SECOND_MS)
  return (
    <View accessible>
      <View style={styles.time}>
        <AppText
          variant="clock"
          maxFontSizeMultiplier={1}
          style={!(isLarge && uses24HourClock) && styles.smallClock}
        >
          {formatTime(nowMs)}
        </AppText>
        {uses24HourClock && (
          <AppText variant="title" color={COLORS.textMuted} aria-hidden>
            {String(seconds).padStart(2, '0')}
          </AppText>
        )}
      </View>
      <AppText color={COLORS.textMuted}>
        {formatDateParts(nowMs, { weekday: 'long', day: 'numeric', month: 'long' })}
      </AppText>
    </View>
  )
}

function EmergencyBanner({ aircraft, onPress }) {
  const { formatRelativePosition } = useFormatters()
  return (
    <Card tone="danger" onPress={onPress} style={[commonStyles.wrappingRow, styles.emergency]}>
      <Icon name="alert" size={18} color={COLORS.danger} />
      <AppText variant="callsign" color={COLORS.danger} style={styles.emergencyName}>
        {getAircraftName(aircraft)}
      </AppText>
      <AppText variant="captionStrong" color={COLORS.danger}>
        {joinParts(aircraft.squawk, formatRelativePosition(aircraft))}
      </AppText>
    </Card>
  )
}

/** The clock, the counts, any emergency and the nearest aircraft. */
export function RadarDisplayPanel({ style }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isLandscape, isShort } = useLayout()
  const { formatAltitude, formatNumber, formatWithUnit } = useFormatters()
  const home = useSelector(selectHome)
  const aircraftList = useVisibleSelector(selectFilteredAircraft)
  const { data: todayFlightCount } = useLogbookQuery(countFlightsToday, {
    refreshIntervalMs: 10 * SECOND_MS
  })
  const isLarge = isLandscape && !isShort

  function describeMotion(aircraft) {
    const speed = aircraft.gsKt !== null && formatWithUnit('speed', aircraft.gsKt)
    return joinParts(aircraft.typeCode, joinMeasurement(formatAltitude(aircraft)), speed)
  }

  return (
    <View style={[styles.panel, style]}>
      <ScrollView contentContainerStyle={[styles.content, isLarge && styles.largeContent]}>
        <View style={isLandscape ? styles.stackedHeader : styles.inlineHeader}>
          <Clock isLarge={isLarge} />
          <View style={styles.counts}>
            <Stat
              label={t('live.fullScreen.aircraftNow')}
              variant={isLarge ? 'display' : 'tile'}
              text={formatNumber(aircraftList.length)}
            />
            <Stat
              label={t('live.fullScreen.flightsToday')}
              variant={isLarge ? 'display' : 'tile'}
              text={todayFlightCount === undefined ? MISSING_VALUE : formatNumber(todayFlightCount)}
            />
          </View>
        </View>
        {aircraftList
          .filter(({ isEmergency }) => isEmergency)
          .map((aircraft) => (
            <EmergencyBanner
              key={aircraft.hex}
              aircraft={aircraft}
              onPress={() => dispatch(setSelectedHex(aircraft.hex))}
            />
          ))}
        {!home && <SetHomeButton />}
        <View style={styles.nearest}>
          {home && (
            <SectionHeader title={t('live.fullScreen.nearest')} style={styles.nearestHeader} />
          )}
          {findNearestAircraft(aircraftList).map((aircraft) => (
            <NearbyAircraftRow
              key={aircraft.hex}
              aircraft={aircraft}
              detail={describeMotion(aircraft)}
              onPress={() => dispatch(setSelectedHex(aircraft.hex))}
              style={styles.nearestRow}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: 24,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.background,
    overflow: 'hidden'
  },
  content: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: 12, gap: 8 },
  largeContent: { paddingTop: 20, gap: 16 },
  stackedHeader: { gap: 12 },
  inlineHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8
  },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  smallClock: { fontSize: 40, lineHeight: 46 },
  counts: { flexDirection: 'row', gap: 20 },
  emergency: { minHeight: 48, paddingVertical: 8, paddingHorizontal: 12, alignContent: 'center' },
  emergencyName: { flexGrow: 1 },
  nearest: { flexGrow: 1 },
  nearestHeader: { paddingTop: 0, paddingBottom: 6 },
  nearestRow: { flexGrow: 1, maxHeight: 96, borderTopWidth: 1, borderColor: COLORS.outline }
})
