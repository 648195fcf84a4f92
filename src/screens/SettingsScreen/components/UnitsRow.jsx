import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectUnits, updateSettings } from '../../../store/settings'
import { ListRow, SegmentedControl, useLayout } from '../../../ui'

export function UnitsRow() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { hasLargeText } = useLayout()
  const selectedUnits = useSelector(selectUnits)

  const control = (
    <SegmentedControl
      label={t('settings.units.title')}
      options={['imperial', 'metric'].map((value) => ({
        value,
        label: t(`settings.units.${value}`),
        accessibilityLabel: t(`settings.units.${value}Label`)
      }))}
      value={selectedUnits}
      fitsContent={!hasLargeText}
      onChange={(units) => dispatch(updateSettings({ units }))}
    />
  )

  return (
    <ListRow
      icon="ruler"
      title={t('settings.units.title')}
      right={!hasLargeText && control}
      style={styles.row}
    >
      {hasLargeText && control}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4, paddingRight: 12 }
})
