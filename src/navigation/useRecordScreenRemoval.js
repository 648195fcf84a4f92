import { CommonActions } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectIsDemo } from '../store/settings'

const RECORD_ROUTE_NAMES = ['FlightDetail', 'Playback']

/**
 * Removes the screens whose parameters refer to the other logbook when demo mode starts or ends.
 */
export function useRecordScreenRemoval(navigation) {
  const isDemo = useSelector(selectIsDemo)

  useEffect(() => {
    if (!navigation.isReady()) return
    const state = navigation.getRootState()
    const routes = state.routes.filter(({ name }) => !RECORD_ROUTE_NAMES.includes(name))
    if (routes.length === state.routes.length) return
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }))
  }, [navigation, isDemo])
}
