import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LogbookGate, Screen, TabHeader } from '../../ui'
import { KindFilter } from './components/KindFilter'
import { SightingsFeed } from './components/SightingsFeed'

export function SightingsScreen() {
  const { t } = useTranslation()
  const [kind, setKind] = useState(null)
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Sightings')} />
      <LogbookGate>
        <KindFilter kind={kind} onChange={setKind} />
        <SightingsFeed key={kind} kind={kind} onShowAll={() => setKind(null)} />
      </LogbookGate>
    </Screen>
  )
}
