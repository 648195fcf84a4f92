import { useMemo } from 'react'
import { useSelector, useStore } from 'react-redux'

import { usePlatform, useServices } from '../../session'
import { selectFilteredAircraft, selectFilterReceiver } from '../../store/traffic'

/** The `trafficSource` of `MapView` for live traffic. It reads the store without rendering. */
export function useLiveTrafficSource() {
  const store = useStore()
  const { clock } = usePlatform()
  const { pipeline } = useServices()
  const receiverId = useSelector(selectFilterReceiver)?.id

  // A new source makes the map load the trails again, which a change of filter needs.
  return useMemo(() => {
    if (!pipeline) return null
    const getAircraft = () => selectFilteredAircraft(store.getState())
    return {
      receiverId,
      timeScale: 1,
      getNowMs: clock.getNowMs,
      getAircraft,
      getTrails: pipeline.getTrails,
      subscribe(listener) {
        let aircraftList = getAircraft()
        return store.subscribe(() => {
          if (aircraftList === getAircraft()) return
          aircraftList = getAircraft()
          listener()
        })
      }
    }
  }, [store, clock, pipeline, receiverId])
}
