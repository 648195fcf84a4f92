import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { COLORS, SIZES } from '../../../styles/tokens'
import { AppText, Icon, OptionDialog, Touchable } from '../../../ui'
import { getNextSort } from './sortAircraft'
import { useColumnWidths } from './useColumnWidths'

const IDENTITY_COLUMNS = ['callsign', 'registration', 'typeCode']
const NUMERIC_COLUMNS = ['altitude', 'speed', 'distance']

/** The column titles. The three identity columns share one cell, which opens a choice. */
export const TrafficHeader = memo(function TrafficHeader({ sort, onSortChange }) {
  const { t } = useTranslation()
  const columnWidths = useColumnWidths()
  const [isChoosing, setIsChoosing] = useState(false)
  const arrowIcon = sort.isDescending ? 'arrow-down' : 'arrow-up'
  const isSortedByIdentity = IDENTITY_COLUMNS.includes(sort.column)
  const getColor = (column) => (column === sort.column ? COLORS.primary : COLORS.textMuted)

  function selectColumn(column) {
    setIsChoosing(false)
    onSortChange(getNextSort(sort, column))
  }

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('live.traffic.sortByIdentity')}
        aria-selected={isSortedByIdentity}
        onPress={() => setIsChoosing(true)}
        style={[styles.cell, styles.identityCell]}
      >
        <AppText
          variant="captionStrong"
          color={COLORS.textMuted}
          numberOfLines={1}
          style={styles.identityTitle}
        >
          {IDENTITY_COLUMNS.map((column, index) => (
            <AppText key={column} variant="captionStrong" color={getColor(column)}>
              {index > 0 && ' · '}
              {t(`live.traffic.${column}`)}
            </AppText>
          ))}
        </AppText>
        <Icon
          name={isSortedByIdentity ? arrowIcon : 'unfold-more-horizontal'}
          size={14}
          color={isSortedByIdentity ? COLORS.primary : COLORS.textMuted}
        />
      </Touchable>
      {NUMERIC_COLUMNS.map((column) => (
        <Touchable
          key={column}
          aria-label={t('live.traffic.sortBy', { column: t(`live.traffic.columns.${column}`) })}
          aria-selected={column === sort.column}
          onPress={() => selectColumn(column)}
          style={[styles.cell, styles.numericCell, { width: columnWidths[column] }]}
        >
          {column === sort.column && <Icon name={arrowIcon} size={14} color={COLORS.primary} />}
          <AppText variant="captionStrong" color={getColor(column)}>
            {t(`live.traffic.${column}`)}
          </AppText>
        </Touchable>
      ))}
      {isChoosing && (
        <OptionDialog
          title={t('live.traffic.sortTitle')}
          options={IDENTITY_COLUMNS.map((column) => ({
            value: column,
            label: t(`live.traffic.columns.${column}`),
            description:
              column === sort.column &&
              t(sort.isDescending ? 'live.traffic.descending' : 'live.traffic.ascending')
          }))}
          value={sort.column}
          onSelect={selectColumn}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingRight: SIZES.margin,
    borderBottomWidth: 1,
    borderColor: COLORS.outline
  },
  cell: { height: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  identityCell: { flex: 1, paddingLeft: SIZES.margin },
  identityTitle: { flexShrink: 1 },
  numericCell: { justifyContent: 'flex-end' }
})
