import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { usePlatform } from '../../../session'
import { commonStyles } from '../../../styles/commonStyles'
import { AppButton, AppDialog, Chip, ListRow } from '../../../ui'
import { getDayStartMs, listDatePresets } from '../dateRanges'

/** A preset applies at once. The first and last day come from the platform's date picker. */
export function DateRangeDialog({ initialRange, onApply, onDismiss }) {
  const { t } = useTranslation()
  const { clock, DatePicker } = usePlatform()
  const { formatDate } = useFormatters()
  const [range, setRange] = useState(initialRange)
  const [pickedField, setPickedField] = useState(null)
  const nowMs = clock.getNowMs()
  const days = { first: range.fromMs, last: range.toMs && getDayStartMs(range.toMs, -1) }
  const limits = {
    first: { maximumMs: days.last ?? nowMs },
    last: { minimumMs: days.first ?? undefined, maximumMs: nowMs }
  }

  function confirmDay(timeMs) {
    const bound =
      pickedField === 'first'
        ? { fromMs: getDayStartMs(timeMs) }
        : { toMs: getDayStartMs(timeMs, 1) }
    setRange({ ...range, ...bound })
    setPickedField(null)
  }

  return (
    <>
      <AppDialog
        title={t('history.dates.title')}
        onDismiss={onDismiss}
        actions={
          <>
            <AppButton mode="text" label={t('common.cancel')} onPress={onDismiss} />
            <AppButton
              mode="text"
              label={t('history.dates.apply')}
              onPress={() => onApply(range)}
            />
          </>
        }
      >
        <View style={commonStyles.wrappingRow}>
          {listDatePresets(nowMs).map((preset) => (
            <Chip
              key={preset.name}
              label={t(`history.dates.presets.${preset.name}`)}
              isSelected={preset.range.fromMs === range.fromMs && preset.range.toMs === range.toMs}
              onPress={() => onApply(preset.range)}
            />
          ))}
        </View>
        <View style={styles.fields}>
          {Object.entries(days).map(([field, dayMs]) => (
            <ListRow
              key={field}
              icon={field === 'first' ? 'calendar-start' : 'calendar-end'}
              title={t(`history.dates.${field}`)}
              description={
                dayMs === null
                  ? t('history.dates.noLimit')
                  : formatDate(dayMs, { hasWeekday: true })
              }
              onPress={() => setPickedField(field)}
              style={styles.field}
            />
          ))}
        </View>
      </AppDialog>
      {pickedField && (
        <DatePicker
          key={pickedField}
          title={t(`history.dates.${pickedField}`)}
          valueMs={days[pickedField] ?? limits[pickedField].maximumMs}
          {...limits[pickedField]}
          confirmLabel={t('history.dates.choose')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDay}
          onDismiss={() => setPickedField(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  fields: { marginHorizontal: -24 },
  field: { paddingHorizontal: 24 }
})
