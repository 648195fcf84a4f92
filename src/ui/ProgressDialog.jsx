import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'

import { COLORS } from '../styles/tokens'
import { AppButton } from './AppButton'
import { AppDialog } from './AppDialog'
import { AppText } from './AppText'

/** Blocks the screen during a task. `fraction` is from 0 to 1, or `null` when it is unknown. */
export function ProgressDialog({ title, fraction, onCancel }) {
  const { t } = useTranslation()
  const actions = onCancel && (
    <AppButton mode="text" label={t('common.cancel')} onPress={onCancel} />
  )
  return (
    <AppDialog title={title} actions={actions}>
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          animatedValue={fraction ?? undefined}
          indeterminate={fraction === null}
          style={styles.bar}
        />
      </View>
      <AppText variant="caption">
        {fraction === null
          ? t('common.pleaseWait')
          : t('common.percent', { percent: Math.floor(fraction * 100) })}
      </AppText>
    </AppDialog>
  )
}

const styles = StyleSheet.create({
  track: { height: 4, marginTop: 8 },
  bar: { borderRadius: 2, backgroundColor: COLORS.chipBorder }
})
