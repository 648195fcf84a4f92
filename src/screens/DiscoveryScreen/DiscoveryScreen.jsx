import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { findReceiverOfFeed } from '../../receivers'
import { selectStoredReceivers } from '../../store/receivers'
import { commonStyles } from '../../styles/commonStyles'
import { COLORS } from '../../styles/tokens'
import {
  AppButton,
  AppText,
  IconButton,
  Screen,
  ScreenContent,
  SectionHeader,
  StackHeader
} from '../../ui'
import { FeedCard } from './components/FeedCard'
import { ScanProblem } from './components/ScanProblem'
import { ScanProgress } from './components/ScanProgress'
import { useDiscovery } from './useDiscovery'

export function DiscoveryScreen({ navigation }) {
  const { t } = useTranslation()
  const receivers = useSelector(selectStoredReceivers)
  const { scan, startScan, cancelScan } = useDiscovery()
  const { phase, feeds } = scan
  const openEditor = (params) => navigation.navigate('ReceiverEdit', params)

  if (feeds.length === 0 && phase !== 'scanning' && phase !== 'cancelled') {
    return (
      <Screen>
        <StackHeader title={t('common.findReceiver')} />
        <ScanProblem phase={phase} onScanAgain={startScan} onEnterAddress={() => openEditor()} />
      </Screen>
    )
  }

  const scanButton =
    phase === 'scanning' ? (
      <AppButton mode="text" label={t('receivers.discovery.stop')} onPress={cancelScan} />
    ) : (
      <IconButton
        icon="refresh"
        color={COLORS.primary}
        label={t('receivers.discovery.scanAgain')}
        onPress={startScan}
      />
    )
  const footer = (
    <AppButton
      mode="outlined"
      icon="keyboard-outline"
      label={t('common.enterAddress')}
      onPress={() => openEditor()}
      style={commonStyles.fill}
    />
  )

  return (
    <Screen>
      <StackHeader title={t('common.findReceiver')} right={scanButton} />
      <ScreenContent footer={footer}>
        <ScanProgress scan={scan} />
        {feeds.length > 0 && (
          <SectionHeader title={t('receivers.discovery.foundCount', { count: feeds.length })} />
        )}
        {feeds.map((feed) => (
          <FeedCard
            key={feed.id}
            feed={feed}
            addedReceiver={findReceiverOfFeed(feed, receivers)}
            onOpen={openEditor}
          />
        ))}
        <AppText color={COLORS.textMuted} style={styles.hint}>
          {t('receivers.discovery.notListed')}
        </AppText>
      </ScreenContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  hint: {
    marginTop: 'auto',
    paddingTop: 8,
    maxWidth: 280,
    alignSelf: 'center',
    textAlign: 'center'
  }
})
