import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { AppText, Chip, DENSE_MAX_FONT_SCALE, MaxFontScaleContext, useLayout } from '../../../ui'
import { LoggedReceiverFilter } from '../../components/LoggedReceiverFilter'
import { DateRangeFilter } from './DateRangeFilter'

// Other screens set these fields.
const EXACT_FIELDS = ['operator', 'typeCode', 'hex']

function ExactFilterChip({ field, value, onRemove }) {
  const { t } = useTranslation()
  const label = t(`history.logbook.exact.${field}`, {
    value: field === 'hex' ? value.toUpperCase() : value
  })
  return (
    <Chip
      label={label}
      aria-label={t('history.logbook.removeFilter', { label })}
      isSelected
      isRemovable
      onPress={onRemove}
    />
  )
}

/** The filter chips and `total`, which is the result of `countFlights` once it is known. */
export function FilterBar({ filter, total, onChange, style }) {
  const { t } = useTranslation()
  const { isWide, hasLargeText } = useLayout()
  const isCountBelow = hasLargeText && !isWide
  const count = (
    <AppText variant="caption">
      {total
        ? t(total.isCapped ? 'history.logbook.cappedCount' : 'common.flightCount', {
            count: total.count
          })
        : '\u00a0'}
    </AppText>
  )

  return (
    <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
      <View style={style}>
        <View style={commonStyles.row}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={commonStyles.fill}
          >
            <View style={commonStyles.row}>
              <DateRangeFilter range={filter} onChange={onChange} />
              <LoggedReceiverFilter
                icon={isWide ? 'access-point' : null}
                receiverId={filter.receiverId}
                onChange={(receiverId) => onChange({ receiverId })}
              />
            </View>
          </ScrollView>
          {!isCountBelow && count}
        </View>
        <View style={commonStyles.wrappingRow}>
          {EXACT_FIELDS.filter((field) => filter[field]).map((field) => (
            <ExactFilterChip
              key={field}
              field={field}
              value={filter[field]}
              onRemove={() => onChange({ [field]: null })}
            />
          ))}
          {isCountBelow && count}
        </View>
      </View>
    </MaxFontScaleContext>
  )
}
