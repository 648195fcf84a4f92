import { useCallback, useState } from 'react'
import { useSelector, useStore } from 'react-redux'

import { selectIsDemo, selectStoredHome, selectUnits } from '../../store/settings'
import { selectAllAircraft } from '../../store/traffic'
import { getDistanceNm } from '../../tools/geo'
import { validateNumbers } from '../../tools/numberFields'
import { useReferenceQuery } from '../../ui'
import { getTrafficCenter } from './homePosition'

// A smaller move corrects the pin of the same Home, which keeps its elevation.
const SAME_HOME_MAX_DISTANCE_NM = 1

/** The stored Home, else the traffic centre. Demo traffic is centred on a sample location. */
function selectInitialPosition(state) {
  const trafficCenter = selectIsDemo(state) ? null : getTrafficCenter(selectAllAircraft(state))
  return selectStoredHome(state) ?? trafficCenter
}

/** The airport nearest to `position`, and that of the previous position while it loads. */
function useNearestAirport(position) {
  const { lat, lon } = position ?? {}
  const loadAirport = useCallback(
    async (reference) => (lat === undefined ? null : reference.findNearestAirport({ lat, lon })),
    [lat, lon]
  )
  return useReferenceQuery(loadAirport)
}

/**
 * The inputs of Home and their validation. Until the user types an elevation, it is that of the
 * nearest airport, which is then returned as `elevationAirport`.
 */
export function useHomeForm() {
  const store = useStore()
  const units = useSelector(selectUnits)
  const storedHome = useSelector(selectStoredHome)
  const [initialPosition] = useState(() => selectInitialPosition(store.getState()))
  const [edits, setEdits] = useState({})

  const positionInputs = { lat: initialPosition?.lat, lon: initialPosition?.lon, ...edits }
  const positionResult = validateNumbers(positionInputs, ['lat', 'lon'], units)
  const position = positionResult.isValid ? positionResult.values : null
  const airport = useNearestAirport(position)

  const isSameHome =
    storedHome !== null &&
    (!position || getDistanceNm(storedHome, position) <= SAME_HOME_MAX_DISTANCE_NM)
  const elevationSource = isSameHome ? storedHome : airport
  const inputs = { elevationFt: elevationSource?.elevationFt ?? null, ...positionInputs }
  const { isValid, values, errors } = validateNumbers(inputs, ['lat', 'lon', 'elevationFt'], units)

  return {
    inputs,
    errors,
    position,
    home: isValid ? values : null,
    elevationAirport: !isSameHome && typeof inputs.elevationFt === 'number' ? airport : null,
    hasChanges: Object.keys(edits).length > 0,
    setInputs: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes }))
  }
}
