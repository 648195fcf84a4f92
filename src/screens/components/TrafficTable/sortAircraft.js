// Aircraft on the ground sort below every altitude, negative pressure altitudes included.
const GROUND_SORT_VALUE = Number.MIN_SAFE_INTEGER

const SORT_VALUE_GETTERS = {
  callsign: (aircraft) => aircraft.callsign,
  registration: (aircraft) => aircraft.registration,
  typeCode: (aircraft) => aircraft.typeCode,
  altitude: (aircraft) => (aircraft.isOnGround ? GROUND_SORT_VALUE : aircraft.altFt),
  speed: (aircraft) => aircraft.gsKt,
  distance: (aircraft) => aircraft.distanceNm
}

/**
 * Returns a sorted copy: emergencies first, missing values last in either direction, ties by hex.
 */
export function sortAircraft(aircraftList, { column, isDescending }) {
  const getSortValue = SORT_VALUE_GETTERS[column]
  const direction = isDescending ? -1 : 1
  return [...aircraftList].sort((first, second) => {
    if (first.isEmergency !== second.isEmergency) return first.isEmergency ? -1 : 1
    const firstValue = getSortValue(first)
    const secondValue = getSortValue(second)
    if (firstValue === secondValue) return first.hex < second.hex ? -1 : 1
    if (firstValue === null) return 1
    if (secondValue === null) return -1
    return firstValue < secondValue ? -direction : direction
  })
}

/**
 * The sort after a press on `column`: the same column reverses; altitude and speed start highest
 * first.
 */
export function getNextSort(sort, column) {
  if (sort.column === column) return { column, isDescending: !sort.isDescending }
  return { column, isDescending: column === 'altitude' || column === 'speed' }
}
