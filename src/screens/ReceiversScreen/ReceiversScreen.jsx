import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectActiveReceivers, selectStoredReceivers } from '../../store/receivers'
import { selectIsDemo, selectStoredHome } from '../../store/settings'
import { selectAllAircraft, selectReceiverStatuses } from '../../store/traffic'
import {
  AppButton,
  EmptyState,
  FAB_CLEARANCE,
  FloatingActionButton,
  Notice,
  Screen,
  ScreenContent,
  SectionHeader,
  StackHeader,
  useVisibleSelector
} from '../../ui'
import { ConnectionNotice } from './components/ConnectionNotice'
import { HomeOffer } from './components/HomeOffer'
import { ReceiverCard } from './components/ReceiverCard'

const selectTotalAircraftCount = (state) => selectAllAircraft(state).length

export function ReceiversScreen({ navigation }) {
  const { t } = useTranslation()
  const hasReceivers = useSelector((state) => selectActiveReceivers(state).length > 0)
  const openDiscovery = () => navigation.navigate('Discovery')
  const openNewReceiver = () => navigation.navigate('ReceiverEdit')

  if (!hasReceivers) {
    return (
      <Screen>
        <StackHeader title={t('receivers.title')} />
        <EmptyState
          icon="access-point"
          title={t('receivers.empty.title')}
          message={t('receivers.empty.message')}
        >
          <AppButton icon="radar" label={t('common.findReceiver')} onPress={openDiscovery} />
          <AppButton
            mode="tonal"
            icon="keyboard-outline"
            label={t('common.enterAddress')}
            onPress={openNewReceiver}
          />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen>
      <StackHeader
        title={t('receivers.title')}
        right={
          <AppButton mode="text" icon="radar" label={t('receivers.find')} onPress={openDiscovery} />
        }
      />
      <ScreenContent bottomClearance={FAB_CLEARANCE}>
        <ReceiverList onOpenSettings={() => navigation.navigate('Settings')} />
      </ScreenContent>
      <FloatingActionButton icon="plus" label={t('receivers.add')} onPress={openNewReceiver} />
    </Screen>
  )
}

function ReceiverList({ onOpenSettings }) {
  const { t } = useTranslation()
  const isDemo = useSelector(selectIsDemo)
  const hasHome = useSelector(selectStoredHome) !== null
  const activeReceivers = useSelector(selectActiveReceivers)
  const storedReceivers = useSelector(selectStoredReceivers)
  const statuses = useVisibleSelector(selectReceiverStatuses)
  const aircraftCount = useVisibleSelector(selectTotalAircraftCount)

  const connectedReceivers = activeReceivers.filter(
    ({ id }) => statuses[id]?.status === 'connected'
  )
  const summary = t('receivers.connectedCount', {
    connectedCount: connectedReceivers.length,
    receiverCount: activeReceivers.length
  })

  return (
    <>
      {isDemo ? (
        <Notice
          tone="warning"
          icon="play-outline"
          title={t('receivers.demo.title')}
          message={t('receivers.demo.message')}
        >
          <AppButton mode="text" label={t('receivers.demo.action')} onPress={onOpenSettings} />
        </Notice>
      ) : (
        <ConnectionNotice receivers={activeReceivers} statuses={statuses} />
      )}
      <SectionHeader
        title={isDemo ? t('receivers.demo.demoReceivers') : summary}
        detail={
          connectedReceivers.length > 0 && t('receivers.totalAircraft', { count: aircraftCount })
        }
      />
      {activeReceivers.map((receiver) => (
        <ReceiverCard
          key={receiver.id}
          receiver={receiver}
          status={statuses[receiver.id]}
          isDemo={isDemo}
        />
      ))}
      {isDemo && storedReceivers.length > 0 && (
        <>
          <SectionHeader title={t('receivers.demo.ownReceivers')} />
          {storedReceivers.map((receiver) => (
            <ReceiverCard key={receiver.id} receiver={receiver} isPaused />
          ))}
        </>
      )}
      {!isDemo && !hasHome && <HomeOffer receivers={connectedReceivers} />}
    </>
  )
}
