import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppButton, useLayout } from '../../../ui'

const TALL_MIN_HEIGHT = 720

/** `onContinue` receives `{ routeName?, demo? }`. */
export function SetupButtons({ onContinue }) {
  const { t } = useTranslation()
  const { hasLargeText, height } = useLayout()
  const pairedStyle = !hasLargeText && commonStyles.fill
  const isTall = height >= TALL_MIN_HEIGHT

  return (
    <View style={[styles.buttons, isTall && styles.spaced]}>
      <AppButton
        icon="radar"
        label={t('common.findReceiver')}
        onPress={() => onContinue({ routeName: 'Discovery' })}
        style={isTall && styles.largeButton}
      />
      <View style={hasLargeText ? styles.buttons : commonStyles.row}>
        <AppButton
          mode="tonal"
          icon="keyboard-outline"
          label={t('common.enterAddress')}
          onPress={() => onContinue({ routeName: 'ReceiverEdit' })}
          style={pairedStyle}
        />
        <AppButton
          mode="tonal"
          icon="play-outline"
          label={t('common.tryDemo')}
          onPress={() => onContinue({ demo: true })}
          style={pairedStyle}
        />
      </View>
      <AppButton
        mode="text"
        color={COLORS.textMuted}
        label={t('welcome.setUpLater')}
        onPress={() => onContinue({})}
        style={styles.lastButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  spaced: { marginTop: 16 },
  largeButton: { minHeight: 56, borderRadius: 28 },
  lastButton: { marginTop: -4, marginBottom: -12 }
})
