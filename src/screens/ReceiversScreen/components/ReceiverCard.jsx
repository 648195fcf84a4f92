import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { MISSING_VALUE, useFormatters } from '../../../i18n'
import { formatHostAndPort } from '../../../receivers'
import { useServices } from '../../../session'
import { saveReceiver, selectLastMessageTimes } from '../../../store/receivers'
import { commonStyles } from '../../../styles/commonStyles'
import { HOUR_MS, SECOND_MS } from '../../../tools/time'
import {
  AppButton,
  AppText,
  Badge,
  Card,
  IconTile,
  RECEIVER_STATUS_COLORS,
  Stat,
  useLayout,
  useNowMs
} from '../../../ui'
import { ActivityBars } from './ActivityBars'
import { ReceiverMenu } from './ReceiverMenu'
import { ReceiverProblem } from './ReceiverProblem'

const JUST_NOW_MAX_AGE_MS = 3 * SECOND_MS

const STATUS_ICONS = {
  connecting: 'access-point',
  connected: 'access-point',
  stale: 'timer-sand',
  offline: 'access-point-off',
  disabled: 'pause'
}

const INITIAL_STATUS = { status: 'connecting', lastMessageAt: null, aircraftCount: null }

/**
 * `isDemo` marks a demo receiver, which cannot be edited, and `isPaused` a real one in demo mode.
 */
export function ReceiverCard({ receiver, status = INITIAL_STATUS, isDemo, isPaused }) {
  const { t } = useTranslation()
  const { formatNumber, formatAge, formatDayAndTime } = useFormatters()
  const { hasLargeText } = useLayout()
  const { pipeline } = useServices()
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const nowMs = useNowMs()
  const storedMessageAt = useSelector(selectLastMessageTimes)[receiver.id] ?? null

  const statusName = receiver.enabled && !isPaused ? status.status : 'disabled'
  const color = RECEIVER_STATUS_COLORS[statusName]
  const badgeKey =
    receiver.enabled && isPaused ? 'receivers.card.paused' : `common.receiverStatus.${statusName}`
  const openEditor = () => navigation.navigate('ReceiverEdit', { receiverId: receiver.id })
  const toggleEnabled = () => dispatch(saveReceiver({ ...receiver, enabled: !receiver.enabled }))

  function formatLastMessage() {
    const lastMessageAt = status.lastMessageAt ?? storedMessageAt
    if (lastMessageAt === null) return MISSING_VALUE
    const ageMs = nowMs - lastMessageAt
    if (ageMs < JUST_NOW_MAX_AGE_MS) return t('receivers.card.justNow')
    return ageMs < HOUR_MS ? formatAge(ageMs) : formatDayAndTime(lastMessageAt)
  }

  function renderAccessory() {
    if (!receiver.enabled) {
      return (
        <AppButton mode="outlined" label={t('receivers.card.enable')} onPress={toggleEnabled} />
      )
    }
    if (statusName === 'offline') {
      const retryPoll = () => pipeline?.retry(receiver.id)
      return <AppButton mode="tonal" label={t('receivers.card.retry')} onPress={retryPoll} />
    }
    return !isPaused && <ActivityBars samples={status.activity ?? []} color={color} />
  }

  const address = (
    <AppText variant={isDemo ? 'caption' : 'monoCaption'} style={styles.address}>
      {isDemo ? t('receivers.card.sampleTraffic') : formatHostAndPort(receiver)}
    </AppText>
  )

  // The card is not one accessibility element, which would hide its buttons. Its menu has Edit.
  return (
    <Card
      role="group"
      aria-label={receiver.name}
      accessible={false}
      onPress={isDemo ? undefined : openEditor}
      style={styles.card}
    >
      <View style={styles.header}>
        <IconTile icon={STATUS_ICONS[statusName]} color={color} />
        <View accessible style={commonStyles.fill}>
          <View style={commonStyles.wrappingRow}>
            <AppText variant="value" style={commonStyles.shrink}>
              {receiver.name}
            </AppText>
            <Badge label={t(badgeKey)} color={color} />
          </View>
          {!hasLargeText && address}
        </View>
        {!isDemo && (
          <View style={styles.menu}>
            <ReceiverMenu receiver={receiver} onEdit={openEditor} onToggleEnabled={toggleEnabled} />
          </View>
        )}
      </View>
      {hasLargeText && address}
      <View style={!hasLargeText && styles.indented}>
        <View style={styles.stats}>
          <Stat
            label={t('receivers.card.aircraft')}
            text={
              status.aircraftCount === null ? MISSING_VALUE : formatNumber(status.aircraftCount)
            }
            style={styles.aircraftCount}
          />
          <Stat
            label={t('receivers.card.lastMessage')}
            text={formatLastMessage()}
            style={hasLargeText ? commonStyles.shrink : commonStyles.fill}
          />
          <View style={styles.accessory}>{renderAccessory()}</View>
        </View>
        {(statusName === 'offline' || statusName === 'stale') && (
          <ReceiverProblem status={status} nowMs={nowMs} />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  address: { marginTop: 2 },
  menu: { margin: -4, marginRight: -12, marginLeft: -8 },
  indented: { marginLeft: 52 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  aircraftCount: { minWidth: 56, paddingRight: 8 },
  accessory: { marginLeft: 'auto' }
})
