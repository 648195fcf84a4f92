import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinParts, useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { applyOpacity, COLORS, SIZES } from '../../../styles/tokens'
import { AppText, Card, Touchable } from '../../../ui'

/** `entries` are `{ name, detail?, flightCount }`, most flights first. */
export function TopList({ title, emptyMessage, entries, nameStyle, onSelect, style }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()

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
          <View
            style={[styles.bar, { width: `${(100 * flightCount) / entries[0].flightCount}%` }]}
          />
          <View style={[commonStyles.fill, styles.name]}>
            <AppText color={COLORS.text} numberOfLines={2} style={[styles.nameText, nameStyle]}>
              {name}
            </AppText>
            {detail ? (
              <AppText variant="caption" numberOfLines={1}>
                {detail}
              </AppText>
            ) : null}
          </View>
          <AppText variant="captionStrong" style={styles.count}>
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
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 4 },
  bar: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    minWidth: 4,
    borderRadius: 8,
    backgroundColor: applyOpacity(COLORS.chartBar, 0.42)
  },
  name: { paddingLeft: 8, paddingVertical: 6 },
  nameText: { lineHeight: 17 },
  count: { paddingRight: 8 }
})
