import { useTranslation } from 'react-i18next'

import { usePlatform } from '../../../session'
import { COLORS } from '../../../styles/tokens'
import { AppButton, EmptyState } from '../../../ui'

const PROBLEMS_BY_PHASE = {
  finished: { textKey: 'receivers.discovery.nothingFound', icon: 'radar', color: COLORS.primary },
  noLocalNetwork: { textKey: 'receivers.noNetwork', icon: 'wifi-off', color: COLORS.warning },
  noSubnet: { textKey: 'receivers.discovery.noSubnet', icon: 'radar', color: COLORS.warning },
  permissionDenied: {
    textKey: 'receivers.discovery.permissionDenied',
    icon: 'wifi-lock',
    color: COLORS.warning
  }
}

/** The state of a scan that ended in `phase` without a result. */
export function ScanProblem({ phase, onScanAgain, onEnterAddress }) {
  const { t } = useTranslation()
  const { openSettings } = usePlatform()
  const { textKey, icon, color } = PROBLEMS_BY_PHASE[phase]

  return (
    <EmptyState
      icon={icon}
      color={color}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      {phase === 'permissionDenied' && (
        <AppButton
          icon="cog-outline"
          label={t('common.openSettings')}
          onPress={() => openSettings()}
        />
      )}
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
