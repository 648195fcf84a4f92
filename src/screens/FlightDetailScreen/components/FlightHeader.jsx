import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getAircraftName, joinParts, useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, Badge, DENSE_MAX_FONT_SCALE, MaxFontScaleContext, StackHeader } from '../../../ui'
import { useIsFlightLive } from '../../components/useIsFlightLive'
import { DeleteFlightButton } from './DeleteFlightButton'

export function FlightHeader({ flight }) {
  const { t } = useTranslation()
  const { formatDayAndTime, formatTime } = useFormatters()
  const isLive = useIsFlightLive(flight)
  const period = t('history.range', {
    first: formatDayAndTime(flight.firstSeenAt),
    last: isLive ? t('common.now') : formatTime(flight.lastSeenAt)
  })

  return (
    <StackHeader right={<DeleteFlightButton flight={flight} />}>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <View style={commonStyles.wrappingRow}>
          <AppText variant="callsign" role="heading" style={styles.name}>
            {getAircraftName(flight)}
          </AppText>
          {flight.typeCode && <Badge label={flight.typeCode} />}
          {isLive && <Badge label={t('history.live')} color={COLORS.success} />}
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {joinParts(period, flight.operator)}
        </AppText>
      </MaxFontScaleContext>
    </StackHeader>
  )
}

const styles = StyleSheet.create({
  name: { fontSize: 20, lineHeight: 26 }
})
