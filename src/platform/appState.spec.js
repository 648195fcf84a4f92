import { AppState } from 'react-native'

import { appState } from './appState'

function recordChanges(states) {
  const changes = []
  appState.subscribe((isActive) => changes.push(isActive))
  const [, emitChange] = AppState.addEventListener.mock.lastCall
  states.forEach((state) => emitChange(state))
  return changes
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false]
])('maps the state %s to isActive() = %s', (state, expected) => {
  AppState.currentState = state

  expect(appState.isActive()).toBe(expected)
})

it('reports the move to the background and the return', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([false, true])
})

it('reports the end of an iOS permission dialog', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([true])
})
