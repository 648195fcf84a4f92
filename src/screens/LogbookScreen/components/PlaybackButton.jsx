import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton, useLogbookQuery } from '../../../ui'

// Starting at the newest flight would leave only seconds to play.
const RECENT_FLIGHT_COUNT = 20

/** Opens playback at the newest match of a filter, or shortly before the newest of all flights. */
export function PlaybackButton({ filter, isFiltered }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const loadFlights = useCallback(
    (logbook) => logbook.searchFlights({ ...filter, limit: isFiltered ? 1 : RECENT_FLIGHT_COUNT }),
    [filter, isFiltered]
  )
  const { data: flights = [] } = useLogbookQuery(loadFlights)
  const flight = flights[flights.length - 1]

  return (
    <IconButton
      icon="motion-play-outline"
      label={t('playback.title')}
      disabled={!flight}
      onPress={() =>
        navigation.navigate('Playback', {
          atMs: flight.firstSeenAt,
          hex: filter.text || filter.hex ? flight.hex : null
        })
      }
    />
  )
}
