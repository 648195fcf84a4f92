import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AppText, useLogbookQuery } from '../../../ui'
import { useColumnStyles } from './useColumnStyles'

/** Each mounted header counts its own day, so the cost does not grow with the loaded pages. */
export function DayHeader({ dayStartMs, filter }) {
  const { t } = useTranslation()
  const { formatDay } = useFormatters()
  const columnStyles = useColumnStyles()
  const loadCounts = useCallback(
    (logbook) => logbook.countFlightsByDay(filter, [dayStartMs]),
    [filter, dayStartMs]
  )
  const count = useLogbookQuery(loadCounts).data?.get(dayStartMs)

  return (
    <View style={styles.header}>
      <AppText variant="label" role="heading" numberOfLines={1} style={styles.title}>
        {formatDay(dayStartMs, { hasWeekday: true })}
        {count !== undefined && (
          <AppText variant="caption">{`\u2002${t('common.flightCount', { count })}`}</AppText>
        )}
      </AppText>
      <View aria-hidden style={columnStyles.measurements}>
        <AppText variant="caption" style={columnStyles.altitude}>
          {t('history.logbook.maxAltitude')}
        </AppText>
        <AppText variant="caption" style={columnStyles.distance}>
          {t('history.flight.closest')}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 36,
    paddingHorizontal: SIZES.margin,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLORS.surface
  },
  title: { flex: 1 }
})
