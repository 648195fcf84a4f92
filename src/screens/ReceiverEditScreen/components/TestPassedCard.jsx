import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getAircraftName, useFormatters } from '../../../i18n'
import { useServices } from '../../../session'
import { selectStoredHome } from '../../../store/settings'
import { commonStyles } from '../../../styles/commonStyles'
import { applyOpacity, COLORS, getAltitudeColor } from '../../../styles/tokens'
import { getDistanceNm } from '../../../tools/geo'
import {
  AppText,
  Card,
  DENSE_MAX_FONT_SCALE,
  Icon,
  MaxFontScaleContext,
  Silhouette,
  useReferenceQuery,
  ValueText
} from '../../../ui'

const PREVIEW_ROW_COUNT = 3

/** The nearest reports; where distances are unknown, those with a callsign. */
function selectPreviewRows(reports, home) {
  const getSortKey = ({ distanceNm, callsign }) =>
    distanceNm ?? Number.MAX_SAFE_INTEGER - (callsign ? 1 : 0)
  return reports
    .map((report) => {
      const distanceNm = home && report.lat !== null ? getDistanceNm(home, report) : null
      return { ...report, distanceNm }
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .slice(0, PREVIEW_ROW_COUNT)
}

/** Returns a function that names the silhouette of one of `rows`. Most receivers send no type. */
function useSilhouetteLookup(rows) {
  const { reference } = useServices()
  const loadAirframes = useCallback(
    (lookup) => lookup.lookUpAirframes(rows.map(({ hex }) => hex)),
    [rows]
  )
  const airframes = useReferenceQuery(loadAirframes)

  return ({ hex, typeCode, category }) =>
    reference?.getSilhouette(typeCode ?? airframes?.get(hex)?.typeCode, category) ?? 'unknown'
}

export function TestPassedCard({ reports, durationMs }) {
  const { t } = useTranslation()
  const { formatAltitude, formatMeasurement } = useFormatters()
  const home = useSelector(selectStoredHome)
  const rows = useMemo(() => selectPreviewRows(reports, home), [reports, home])
  const getSilhouette = useSilhouetteLookup(rows)

  return (
    <Card tone="success" style={styles.card}>
      <View accessible role="alert" style={styles.header}>
        <Icon name="check-circle" size={32} color={COLORS.success} />
        <View style={commonStyles.fill}>
          <AppText variant="title">{t('common.aircraftCount', { count: reports.length })}</AppText>
          <AppText variant="caption">{t('receivers.test.answeredIn', { durationMs })}</AppText>
        </View>
      </View>
      {rows.length === 0 && <AppText style={styles.row}>{t('receivers.test.noAircraft')}</AppText>}
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        {rows.map((row, index) => (
          <View key={index} accessible style={styles.row}>
            <View style={styles.silhouette}>
              <Silhouette
                name={getSilhouette(row)}
                color={getAltitudeColor(row.altFt, row.isOnGround)}
                trackDeg={row.trackDeg}
                size={24}
              />
            </View>
            <AppText variant="callsign" numberOfLines={1} style={commonStyles.fill}>
              {getAircraftName(row)}
            </AppText>
            <ValueText variant="label" {...formatAltitude(row)} />
            {home && (
              <ValueText
                variant="label"
                style={styles.distance}
                {...formatMeasurement('distance', row.distanceNm)}
              />
            )}
          </View>
        ))}
      </MaxFontScaleContext>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 10 },
  row: {
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: 1,
    borderTopColor: applyOpacity(COLORS.success, 0.14)
  },
  silhouette: { width: 32, alignItems: 'center' },
  distance: { minWidth: 56, textAlign: 'right' }
})
