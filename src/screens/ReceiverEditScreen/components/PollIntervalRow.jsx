import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MAX_POLL_SEC, MIN_POLL_SEC } from '../../../receivers'
import { commonStyles } from '../../../styles/commonStyles'
import { IconButton, ListRow, useLayout, ValueText } from '../../../ui'

export function PollIntervalRow({ pollSec, onChange }) {
  const { t } = useTranslation()
  const { hasLargeText } = useLayout()

  const stepper = (
    <View style={[commonStyles.row, hasLargeText && styles.stepperBelow]}>
      <IconButton
        mode="tonal"
        icon="minus"
        label={t('receivers.edit.pollDecrease')}
        disabled={pollSec <= MIN_POLL_SEC}
        onPress={() => onChange(pollSec - 1)}
      />
      <ValueText
        aria-live="polite"
        text={pollSec}
        unit={t('receivers.edit.secondsUnit')}
        style={styles.value}
      />
      <IconButton
        mode="tonal"
        icon="plus"
        label={t('receivers.edit.pollIncrease')}
        disabled={pollSec >= MAX_POLL_SEC}
        onPress={() => onChange(pollSec + 1)}
      />
    </View>
  )

  return (
    <ListRow
      title={t('receivers.edit.pollInterval')}
      description={t('receivers.edit.pollRange', { minimum: MIN_POLL_SEC, maximum: MAX_POLL_SEC })}
      right={!hasLargeText && stepper}
      style={styles.row}
    >
      {hasLargeText && stepper}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 76 },
  stepperBelow: { marginVertical: 8 },
  value: { minWidth: 36, textAlign: 'center' }
})
