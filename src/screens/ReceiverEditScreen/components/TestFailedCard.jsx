import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatReceiverFailure } from '../../../i18n'
import { isPortClosed } from '../../../receivers'
import { usePlatform } from '../../../session'
import { selectHasLocalNetwork } from '../../../store/status'
import { AppButton, Notice } from '../../../ui'
import { SystemSettingsButton } from '../../components/SystemSettingsButton'

/** The failure of a test, with the known endpoint that answers instead or else what to check. */
export function TestFailedCard({ test: { phase, failure, alternative }, onUseAlternative }) {
  const { t } = useTranslation()
  const { os } = usePlatform()
  const hasLocalNetwork = useSelector(selectHasLocalNetwork)
  const noticeProps = {
    tone: 'danger',
    icon: 'alert-circle',
    title: formatReceiverFailure(t, failure)
  }

  if (phase === 'probing') return <Notice {...noticeProps} message={t('receivers.test.probing')} />

  if (alternative) {
    const { address, document } = alternative
    const aircraft = t('common.aircraftCount', { count: document.reports.length })
    return (
      <Notice
        {...noticeProps}
        tone="warning"
        message={t('receivers.test.alternative', { ...address, aircraft })}
      >
        <AppButton
          mode="text"
          label={t('receivers.test.useAlternative')}
          onPress={() => onUseAlternative(address)}
        />
      </Notice>
    )
  }

  if (!isPortClosed(failure)) {
    return <Notice {...noticeProps} message={t('receivers.test.checkPath')} />
  }
  if (!hasLocalNetwork) {
    return <Notice {...noticeProps} icon="wifi-off" message={t('receivers.noNetwork.message')} />
  }

  const advice = t('receivers.test.checkConnection')
  if (os !== 'ios' || failure.kind === 'timeout')
    return <Notice {...noticeProps} message={advice} />
  return (
    <Notice {...noticeProps} message={`${advice} ${t('receivers.test.checkPermission')}`}>
      <SystemSettingsButton />
    </Notice>
  )
}
