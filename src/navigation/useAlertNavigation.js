import { StackActions } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { usePlatform, useServices } from '../session'
import { pressAlert } from '../store/alerts'
import { selectIsDemo, updateSettings } from '../store/settings'
import { selectIsAppActive, selectPressedAlert, showToast } from '../store/status'
import {
  selectAllAircraft,
  selectFilteredAircraft,
  setReceiverFilter,
  setSelectedHex
} from '../store/traffic'
import { SECOND_MS } from '../tools/time'
import { REMOVAL_TIMEOUT_MS } from '../tracking'

const FIRST_POLL_TIMEOUT_MS = 3 * SECOND_MS

/** False after a launch or a return from the background, until the receivers had time to answer. */
function useHasCurrentTraffic() {
  const { clock } = usePlatform()
  const { pipeline } = useServices()
  const isAppActive = useSelector(selectIsAppActive)
  const [hasCurrentTraffic, setHasCurrentTraffic] = useState(false)

  useEffect(() => {
    if (!pipeline || !isAppActive) return undefined
    const timerId = clock.setTimeout(() => setHasCurrentTraffic(true), FIRST_POLL_TIMEOUT_MS)
    return () => {
      clock.clearTimeout(timerId)
      setHasCurrentTraffic(false)
    }
  }, [clock, pipeline, isAppActive])

  return hasCurrentTraffic
}

/** Switching modes starts or stops real logging, so the user decides. */
function promptModeSwitch(pressData, t) {
  return (dispatch) => {
    function switchMode() {
      dispatch(updateSettings({ demo: pressData.mode === 'demo' }))
      dispatch(pressAlert(pressData))
    }
    const action = { label: t(`alerts.pressed.${pressData.mode}.action`), onPress: switchMode }
    dispatch(showToast({ message: t(`alerts.pressed.${pressData.mode}.message`), action }))
  }
}

function openAircraft(hex, navigation) {
  return (dispatch, getState) => {
    const isShown = selectFilteredAircraft(getState()).some((aircraft) => aircraft.hex === hex)
    if (!isShown) dispatch(setReceiverFilter(null))
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }))
    dispatch(setSelectedHex(hex))
  }
}

function openFlight(flightId, { logbook, navigation, t }) {
  return async (dispatch) => {
    const flight = await logbook?.getFlight(Number(flightId)).catch(() => null)
    if (flight) navigation.dispatch(StackActions.push('FlightDetail', { flightId: flight.id }))
    else dispatch(showToast({ message: t('alerts.pressed.flightMissing') }))
  }
}

/** Opens the aircraft of a pressed alert on the map, or its flight when it is no longer live. */
export function useAlertNavigation(navigation) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock, notifications } = usePlatform()
  const services = useServices()
  const isDemo = useSelector(selectIsDemo)
  const pressData = useSelector(selectPressedAlert)
  const hasCurrentTraffic = useHasCurrentTraffic()
  // After a time in the background, the store still holds the aircraft of the last poll.
  const isLive = useSelector(
    (state) =>
      pressData !== null &&
      selectAllAircraft(state).some(
        ({ hex, seenAt }) =>
          hex === pressData.hex && clock.getNowMs() - seenAt <= REMOVAL_TIMEOUT_MS
      )
  )

  useEffect(
    () => notifications.subscribeToPress((data) => dispatch(pressAlert(data))),
    [dispatch, notifications]
  )

  useEffect(() => {
    if (!pressData || services.isDemo !== isDemo) return
    const { mode, hex, flightId } = pressData
    const isFromOtherMode = (mode === 'demo') !== isDemo
    if (!isFromOtherMode && hex && !isLive && !hasCurrentTraffic) return

    dispatch(pressAlert(null))
    if (isFromOtherMode) dispatch(promptModeSwitch(pressData, t))
    else if (!hex) navigation.navigate('Alerts', { view: 'recent' })
    else if (isLive) dispatch(openAircraft(hex, navigation))
    else dispatch(openFlight(flightId, { logbook: services.logbook, navigation, t }))
  }, [dispatch, hasCurrentTraffic, isDemo, isLive, navigation, pressData, services, t])
}
