import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsDemo } from '../../store/settings'
import { Notice, Screen, ScreenContent, StackHeader } from '../../ui'
import { CreateBackupCard } from './components/CreateBackupCard'
import { RestoreCard } from './components/RestoreCard'

export function BackupScreen() {
  const { t } = useTranslation()
  const isDemo = useSelector(selectIsDemo)
  return (
    <Screen>
      <StackHeader title={t('settings.backup.title')} />
      <ScreenContent contentStyle={styles.content}>
        {isDemo && (
          <Notice
            tone="warning"
            icon="play-circle-outline"
            title={t('settings.backup.demoTitle')}
            message={t('settings.backup.demoMessage')}
          />
        )}
        <CreateBackupCard />
        <RestoreCard />
      </ScreenContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, gap: 12 }
})
