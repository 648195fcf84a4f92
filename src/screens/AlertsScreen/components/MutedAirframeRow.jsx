import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { setAirframeMuted } from '../../../store/alerts'
import { AppButton, ListRow } from '../../../ui'
import { useAirframe } from '../useAirframe'

export function MutedAirframeRow({ hex }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const airframe = useAirframe(hex)
  const name = airframe?.registration ?? hex.toUpperCase()

  return (
    <ListRow
      icon="bell-off-outline"
      title={name}
      description={airframe?.description}
      right={
        <AppButton
          mode="text"
          label={t('alerts.recent.unmuteButton')}
          aria-label={t('alerts.recent.unmute', { name })}
          onPress={() => dispatch(setAirframeMuted({ hex, isMuted: false }))}
        />
      }
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingRight: 4 }
})
