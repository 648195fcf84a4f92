import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { isReceiverUnreachable } from '../../../receivers'
import { usePlatform } from '../../../session'
import { selectHasLocalNetwork } from '../../../store/status'
import { Notice } from '../../../ui'
import { SystemSettingsButton } from '../../components/SystemSettingsButton'

/** Names a cause on this device when none of `receivers` can be reached. */
export function ConnectionNotice({ receivers, statuses }) {
  const { t } = useTranslation()
  const { os } = usePlatform()
  const hasLocalNetwork = useSelector(selectHasLocalNetwork)
  if (!isReceiverUnreachable({ receivers, statuses, hasLocalNetwork })) return null

  if (!hasLocalNetwork) {
    return (
      <Notice
        tone="danger"
        icon="wifi-off"
        title={t('receivers.noNetwork.title')}
        message={t('receivers.noNetwork.message')}
      />
    )
  }

  // iOS reports a denied permission as an ordinary connection failure, on every receiver.
  const mayBeDenied = receivers.every(
    ({ id, enabled }) => !enabled || statuses[id].lastError.kind === 'connectionFailed'
  )
  if (os !== 'ios' || !mayBeDenied) return null
  return (
    <Notice
      icon="wifi-lock"
      title={t('receivers.permission.title')}
      message={t('receivers.permission.message')}
    >
      <SystemSettingsButton />
    </Notice>
  )
}
