import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MISSING_VALUE, useFormatters } from '../../../i18n'
import { selectHome } from '../../../store/settings'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, getAltitudeColor } from '../../../styles/tokens'
import { getCompassPoint } from '../../../tools/geo'
import { AppText, Card, Stat, Touchable, ValueText } from '../../../ui'

function DirectionText({ angleDeg }) {
  const { formatDegrees } = useFormatters()
  return (
    <ValueText
      text={formatDegrees(angleDeg)}
      unit={angleDeg === null ? null : getCompassPoint(angleDeg)}
    />
  )
}

function FromHomeStat({ distanceNm, bearingDeg }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMeasurement } = useFormatters()
  const home = useSelector(selectHome)

  if (!home) {
    return (
      <Touchable hitSlop={8} onPress={() => navigation.navigate('HomeLocation')}>
        <AppText variant="caption">{t('live.sheet.fromHome')}</AppText>
        <View style={commonStyles.row}>
          <AppText variant="value">{MISSING_VALUE}</AppText>
          <AppText variant="label" color={COLORS.primary}>
            {t('common.setHome')}
          </AppText>
        </View>
      </Touchable>
    )
  }
  return (
    <Stat label={t('live.sheet.fromHome')}>
      <View style={commonStyles.wrappingRow}>
        <ValueText {...formatMeasurement('distance', distanceNm)} />
        {bearingDeg !== null && <DirectionText angleDeg={bearingDeg} />}
      </View>
    </Stat>
  )
}

export function MotionCard({ aircraft }) {
  const { t } = useTranslation()
  const { formatAltitude, formatMeasurement } = useFormatters()
  const { altFt, isOnGround, vertRateFpm } = aircraft
  const isStale = aircraft.state === 'stale'
  const verticalRate = formatMeasurement('verticalRate', vertRateFpm)

  return (
    <Card tone="raised" style={styles.card}>
      <View style={styles.row}>
        <Stat
          label={t('live.sheet.altitude')}
          variant="display"
          color={isStale ? COLORS.textMuted : getAltitudeColor(altFt, isOnGround)}
          maxFontSizeMultiplier={1.2}
          style={styles.half}
          {...formatAltitude(aircraft)}
        />
        <Stat
          label={t('live.sheet.groundSpeed')}
          variant="display"
          color={isStale ? COLORS.textMuted : COLORS.text}
          maxFontSizeMultiplier={1.2}
          style={styles.half}
          {...formatMeasurement('speed', aircraft.gsKt)}
        />
      </View>
      <View style={commonStyles.divider} />
      <View style={styles.row}>
        <Stat
          label={t('live.sheet.verticalRate')}
          text={vertRateFpm > 0 ? `+${verticalRate.text}` : verticalRate.text}
          unit={verticalRate.unit}
          style={styles.verticalRate}
        />
        <Stat label={t('live.sheet.heading')} style={styles.heading}>
          <DirectionText angleDeg={aircraft.trackDeg} />
        </Stat>
        <View style={styles.fromHome}>
          <FromHomeStat distanceNm={aircraft.distanceNm} bearingDeg={aircraft.bearingDeg} />
        </View>
      </View>
    </Card>
  )
}

// Minimum widths prevent layout shifts while their digits change.
const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, columnGap: 4 },
  half: { minWidth: '48%', flexGrow: 1 },
  verticalRate: { minWidth: 92, flexGrow: 1 },
  heading: { minWidth: 68, flexGrow: 1 },
  fromHome: { minWidth: 126, flexGrow: 1 }
})
