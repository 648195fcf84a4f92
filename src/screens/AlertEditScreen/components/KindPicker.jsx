import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { ALERT_RULE_KINDS } from '../../../tracking'
import { ALERT_KIND_STYLES, AppText, Icon, SectionHeader, Touchable, useLayout } from '../../../ui'

export function KindPicker({ value, onChange }) {
  const { t } = useTranslation()
  const { isWide, hasLargeText } = useLayout()
  const columnCount = (isWide ? 4 : 2) / (hasLargeText ? 2 : 1)
  // Too wide for one more column; `flexGrow` then fills the row.
  const flexBasis = `${100 / (columnCount + 1) + 1}%`

  return (
    <>
      <SectionHeader title={t('alerts.edit.kind')} />
      <View role="radiogroup" aria-label={t('alerts.edit.kind')} style={styles.grid}>
        {ALERT_RULE_KINDS.map((kind) => {
          const isSelected = kind === value
          const { icon, color } = ALERT_KIND_STYLES[kind]
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(kind)}
              style={[styles.option, { flexBasis }, isSelected && styles.selected]}
            >
              <Icon name={icon} size={20} color={color} />
              <AppText
                variant="label"
                color={isSelected ? COLORS.onPrimaryContainer : COLORS.textSecondary}
                style={commonStyles.shrink}
              >
                {t(`alerts.kinds.${kind}.name`)}
              </AppText>
            </Touchable>
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 2,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryContainer }
})
