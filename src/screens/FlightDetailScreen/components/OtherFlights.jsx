import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { joinParts, useFormatters } from '../../../i18n'
import { COLORS, getAltitudeColor } from '../../../styles/tokens'
import { AppText, ListCard, ListRow, SectionHeader, Silhouette } from '../../../ui'

/** The latest other `flights` of the airframe `hex`. */
export function OtherFlights({ hex, flights }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDayAndTime, formatWithUnit } = useFormatters()

  // `push` would add one screen for each press of a double press.
  function openFlight(flightId) {
    if (navigation.isFocused()) navigation.push('FlightDetail', { flightId })
  }

  return (
    <>
      <SectionHeader title={t('history.flight.otherFlights')} />
      {flights.length === 0 ? (
        <AppText color={COLORS.textMuted}>{t('history.flight.noOtherFlights')}</AppText>
      ) : (
        <ListCard>
          {flights.map((flight) => (
            <ListRow
              key={flight.id}
              left={
                <Silhouette
                  name={flight.silhouette}
                  color={getAltitudeColor(flight.maxAltFt)}
                  size={24}
                />
              }
              title={formatDayAndTime(flight.firstSeenAt)}
              description={joinParts(
                flight.callsign,
                flight.route &&
                  t('history.range', {
                    first: flight.route.origin.code,
                    last: flight.route.destination.code
                  }),
                flight.minDistNm !== null && formatWithUnit('distance', flight.minDistNm)
              )}
              onPress={() => openFlight(flight.id)}
            />
          ))}
          <ListRow
            icon="book-open-variant"
            title={t('history.flight.showAllFlights')}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Logbook', params: { filter: { hex } } })
            }
          />
        </ListCard>
      )}
    </>
  )
}
