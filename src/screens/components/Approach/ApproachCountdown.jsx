import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SECOND_MS } from '../../../tools/time'
import { AppText } from '../../../ui'

export function ApproachCountdown({ remainingMs }) {
  const { t } = useTranslation()
  const remainingSec = Math.max(0, Math.round(remainingMs / SECOND_MS))
  const seconds = String(remainingSec % 60).padStart(2, '0')
  return (
    <View style={styles.countdown}>
      <AppText variant="caption">{t('live.approach.in')}</AppText>
      <AppText variant="tabTitle">{`${Math.floor(remainingSec / 60)}:${seconds}`}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'baseline', gap: 4 }
})
