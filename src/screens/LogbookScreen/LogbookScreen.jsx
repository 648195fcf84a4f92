import { useTranslation } from 'react-i18next'

import { useServices } from '../../session'
import { LogbookGate, Screen, TabHeader } from '../../ui'
import { LogbookBrowser } from './components/LogbookBrowser'

export function LogbookScreen() {
  const { t } = useTranslation()
  const { logbook } = useServices()
  return (
    <Screen>
      {!logbook && <TabHeader title={t('common.tabs.Logbook')} />}
      <LogbookGate>
        <LogbookBrowser />
      </LogbookGate>
    </Screen>
  )
}
