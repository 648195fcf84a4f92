import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { IconButton } from './IconButton'

/** The bell and the gear of every tab. `mode` is that of `IconButton`. */
export function GlobalActions({ mode }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      <IconButton
        icon="bell-outline"
        label={t('common.alerts')}
        mode={mode}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon="cog-outline"
        label={t('common.settings')}
        mode={mode}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  )
}
