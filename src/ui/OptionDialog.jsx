import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { COLORS } from '../styles/tokens'
import { AppButton } from './AppButton'
import { AppDialog } from './AppDialog'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** A single choice among `options` of `{ value, label, description?, right? }`. */
export function OptionDialog({ options, value, onSelect, extraAction, onDismiss, ...dialogProps }) {
  const { t } = useTranslation()
  const actions = (
    <>
      {extraAction}
      <AppButton mode="text" label={t('common.cancel')} onPress={onDismiss} />
    </>
  )
  return (
    <AppDialog actions={actions} onDismiss={onDismiss} {...dialogProps}>
      <View role="radiogroup" style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              description={option.description}
              left={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? COLORS.primary : COLORS.textMuted}
                />
              }
              right={option.right ?? null}
              onPress={() => onSelect(option.value)}
              style={styles.option}
            />
          )
        })}
      </View>
    </AppDialog>
  )
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -24 },
  option: { paddingHorizontal: 24, minHeight: 52 }
})
