import { CommonActions } from '@react-navigation/native'

const RECEIVER_ROUTE_NAMES = ['Receivers', 'Discovery', 'ReceiverEdit']

/** Ends the stack in Receivers, also when the editor was opened from the map or from Discovery. */
export function returnToReceivers(navigation) {
  const state = navigation.getState()
  const routes = [
    ...state.routes.filter(({ name }) => !RECEIVER_ROUTE_NAMES.includes(name)),
    state.routes.find(({ name }) => name === 'Receivers') ?? { name: 'Receivers' }
  ]
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }))
}
