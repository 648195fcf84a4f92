import { useTranslation } from 'react-i18next'

import { COLORS } from '../../../styles/tokens'
import { AppButton, EmptyState } from '../../../ui'
import { SystemSettingsButton } from '../../components/SystemSettingsButton'

const PROBLEMS_BY_PHASE = {
  finished: {
    titleKey: 'receivers.discovery.nothingFound.title',
    messageKey: 'receivers.discovery.nothingFound.message',
    icon: 'radar',
    color: COLORS.primary
  },
  noLocalNetwork: {
    titleKey: 'receivers.noNetwork.title',
    messageKey: 'receivers.noNetwork.message',
    icon: 'wifi-off',
    color: COLORS.warning
  },
  noSubnet: {
    titleKey: 'receivers.discovery.noSubnet.title',
    messageKey: 'receivers.discovery.noSubnet.message',
    icon: 'radar',
    color: COLORS.warning
  },
  permissionDenied: {
    titleKey: 'receivers.discovery.permissionDenied.title',
    messageKey: 'receivers.discovery.permissionDenied.message',
    icon: 'wifi-lock',
    color: COLORS.warning
  }
}

/** The state of a scan that ended in `phase` without a result. */
export function ScanProblem({ phase, onScanAgain, onEnterAddress }) {
  const { t } = useTranslation()
  const { titleKey, messageKey, icon, color } = PROBLEMS_BY_PHASE[phase]

  return (
    <EmptyState icon={icon} color={color} title={t(titleKey)} message={t(messageKey)}>
      {phase === 'permissionDenied' && <SystemSettingsButton mode="primary" icon="cog-outline" />}
      <AppButton
        mode={phase === 'finished' ? 'primary' : 'tonal'}
        icon="keyboard-outline"
        label={t('common.enterAddress')}
        onPress={onEnterAddress}
      />
      <AppButton mode="text" label={t('receivers.discovery.scanAgain')} onPress={onScanAgain} />
    </EmptyState>
  )
}
