import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { AppText, Card, DENSE_MAX_FONT_SCALE, MaxFontScaleContext, useNowMs } from '../../../ui'
import { ApproachCountdown } from '../Approach/ApproachCountdown'
import { describeLookDirection } from '../Approach/describeLookDirection'
import { SkyDial } from '../Approach/SkyDial'

export function ApproachCard({ approach }) {
  const { t } = useTranslation()
  const { formatWithUnit } = useFormatters()
  const nowMs = useNowMs()
  const { altFt } = approach
  const distanceKey =
    altFt === null ? 'live.approach.distance' : 'live.approach.distanceAndAltitude'

  return (
    <Card tone="raised" accessible style={styles.card}>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <SkyDial approach={approach} size={64} />
        <View style={commonStyles.fill}>
          <AppText variant="value">{describeLookDirection(approach, t)}</AppText>
          <AppText variant="caption">
            {t(distanceKey, {
              distance: formatWithUnit('distance', approach.distanceNm),
              altitude: formatWithUnit('altitude', altFt)
            })}
          </AppText>
        </View>
        <ApproachCountdown remainingMs={approach.at - nowMs} />
      </MaxFontScaleContext>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 }
})
