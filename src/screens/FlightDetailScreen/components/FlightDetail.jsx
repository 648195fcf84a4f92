import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { COLORS } from '../../../styles/tokens'
import { TRACK_POINT_INTERVAL_MS } from '../../../tracking'
import {
  AppButton,
  Card,
  EmptyState,
  Notice,
  RouteLine,
  ScreenContent,
  StackHeader,
  useLogbookQuery
} from '../../../ui'
import { LogbookQueryError } from '../../components/LogbookQueryError'
import { FlightHeader } from './FlightHeader'
import { FlightSummary } from './FlightSummary'
import { OtherFlights } from './OtherFlights'
import { TrackView } from './TrackView'

const MAX_OTHER_FLIGHT_COUNT = 5

/** Resolves to null when the flight does not exist. */
async function loadFlightDetail(logbook, flightId) {
  const flight = await logbook.getFlight(flightId)
  if (!flight) return null
  const [track, airframe, airframeFlights] = await Promise.all([
    logbook.getTrack(flightId),
    logbook.getAirframe(flight.hex),
    logbook.searchFlights({ hex: flight.hex, limit: MAX_OTHER_FLIGHT_COUNT + 1 })
  ])
  const otherFlights = airframeFlights
    .filter(({ id }) => id !== flightId)
    .slice(0, MAX_OTHER_FLIGHT_COUNT)
  return { flight, track, airframe, otherFlights }
}

function MissingFlight() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState
      icon="airplane-off"
      color={COLORS.textSecondary}
      title={t('history.flight.missing.title')}
      message={t('history.flight.missing.message')}
    >
      <AppButton
        mode="tonal"
        label={t('history.flight.missing.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Logbook' })}
      />
    </EmptyState>
  )
}

export function FlightDetail({ flightId }) {
  const { t } = useTranslation()
  const loadDetail = useCallback((logbook) => loadFlightDetail(logbook, flightId), [flightId])
  const { data, error, reload } = useLogbookQuery(loadDetail, {
    refreshIntervalMs: TRACK_POINT_INTERVAL_MS
  })

  if (!data) {
    return (
      <>
        <StackHeader title={data === null || error ? t('history.flight.title') : ''} />
        {error && <LogbookQueryError onRetry={reload} />}
        {data === null && <MissingFlight />}
      </>
    )
  }

  const { flight, track, airframe, otherFlights } = data
  const cards = (
    <>
      <FlightSummary flight={flight} airframe={airframe} />
      {flight.route && (
        <Card>
          <RouteLine route={flight.route} position={track[track.length - 1]} />
        </Card>
      )}
      <OtherFlights hex={flight.hex} flights={otherFlights} />
    </>
  )
  return (
    <>
      <FlightHeader flight={flight} />
      {track.length > 0 ? (
        <TrackView flight={flight} track={track}>
          {cards}
        </TrackView>
      ) : (
        <ScreenContent>
          <Notice
            icon="map-marker-off-outline"
            title={t('history.flight.noPosition.title')}
            message={t('history.flight.noPosition.message')}
          />
          {cards}
        </ScreenContent>
      )}
    </>
  )
}
