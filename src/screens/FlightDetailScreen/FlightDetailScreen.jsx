import { useTranslation } from 'react-i18next'

import { useServices } from '../../session'
import { LogbookGate, Screen, StackHeader } from '../../ui'
import { FlightDetail } from './components/FlightDetail'

export function FlightDetailScreen({ route }) {
  const { t } = useTranslation()
  const { logbook } = useServices()
  const { flightId } = route.params
  return (
    <Screen>
      {!logbook && <StackHeader title={t('history.flight.title')} />}
      <LogbookGate>
        <FlightDetail key={flightId} flightId={flightId} />
      </LogbookGate>
    </Screen>
  )
}
