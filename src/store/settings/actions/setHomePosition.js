import { updateSettings } from '../settingsSlice'

/** Stores `position` as Home, at the elevation of the nearest airport in `reference`. */
export function setHomePosition(position, reference) {
  return async (dispatch) => {
    const airport = await reference.findNearestAirport(position).catch(() => null)
    dispatch(updateSettings({ home: { ...position, elevationFt: airport?.elevationFt ?? null } }))
  }
}
