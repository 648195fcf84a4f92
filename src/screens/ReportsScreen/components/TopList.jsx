import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { joinParts, useFormatters } from '../../../i18n'
import { applyOpacity, COLORS, SIZES } from '../../../styles/tokens'
import { AppText, Card, Touchable } from '../../../ui'

const DIGIT_WIDTH = 7

/** `entries` are `{ name, detail?, flightCount }`, most flights first. */
export function TopList({ title, emptyMessage, entries, nameStyle, onSelect, style }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const { fontScale } = useWindowDimensions()
  const maxFlightCount = entries[0]?.flightCount ?? 0
  // Equal count columns give every bar the same scale.
  const countWidth = formatNumber(maxFlightCount).length * DIGIT_WIDTH * fontScale

  return (
    <Card style={[styles.card, style]}>
      <AppText variant="label" role="heading" style={styles.text}>
        {title}
      </AppText>
      {entries.length === 0 && (
        <AppText variant="caption" style={styles.text}>
          {emptyMessage}
        </AppText>
      )}
      {entries.map(({ name, detail, flightCount }) => (
        <Touchable
          key={name}
          aria-label={t('reports.barLabel', {
            name: joinParts(name, detail),
            value: t('common.flightCount', { count: flightCount })
          })}
          onPress={() => onSelect(name)}
          style={styles.row}
        >
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * flightCount) / maxFlightCount}%` }]} />
            <AppText color={COLORS.text} numberOfLines={2} style={[styles.name, nameStyle]}>
              {name}
            </AppText>
            {detail ? (
              <AppText variant="caption" numberOfLines={1} style={styles.detail}>
                {detail}
              </AppText>
            ) : null}
          </View>
          <AppText variant="captionStrong" style={[styles.count, { minWidth: countWidth }]}>
            {formatNumber(flightCount)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingTop: 12, paddingBottom: 6 },
  text: { paddingHorizontal: 8, paddingBottom: 6 },
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: 6 },
  bar: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    minWidth: 4,
    borderRadius: 8,
    backgroundColor: applyOpacity(COLORS.chartBar, 0.42)
  },
  name: { paddingLeft: 8, fontSize: 13, lineHeight: 17 },
  detail: { paddingLeft: 8 },
  count: { marginRight: 4, textAlign: 'right' }
})
