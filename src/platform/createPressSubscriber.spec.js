import notifee, { EventType } from '@notifee/react-native'

import { createPressSubscriber } from './createPressSubscriber'

jest.mock('@notifee/react-native', () =>
  require('../../dev/testing/native/createNotifeeMock').createNotifeeMock()
)

const NOTIFICATION = { id: 'n1', data: { hex: 'ae1460' } }

function emitEvent(registerObserver, type = EventType.PRESS) {
  return registerObserver.mock.lastCall[0]({ type, detail: { notification: NOTIFICATION } })
}

async function recordPresses(subscribeToPress) {
  const presses = []
  subscribeToPress((data) => presses.push(data))
  await notifee.getInitialNotification.mock.results.at(-1).value
  return presses
}

it.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a press from %s', async (method) => {
  const presses = await recordPresses(createPressSubscriber())

  await emitEvent(notifee[method])

  expect(presses).toEqual([{ hex: 'ae1460' }])
})

it('ignores a dismissal', async () => {
  const presses = await recordPresses(createPressSubscriber())

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED)

  expect(presses).toEqual([])
})

it('holds a press until the first listener subscribes', async () => {
  const subscribeToPress = createPressSubscriber()

  await emitEvent(notifee.onBackgroundEvent)

  expect(await recordPresses(subscribeToPress)).toEqual([{ hex: 'ae1460' }])
})

it('delivers the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION })

  expect(await recordPresses(createPressSubscriber())).toEqual([{ hex: 'ae1460' }])
})

it('delivers a press once that is both an event and the initial notification', async () => {
  const subscribeToPress = createPressSubscriber()
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION })

  await emitEvent(notifee.onBackgroundEvent)

  expect(await recordPresses(subscribeToPress)).toEqual([{ hex: 'ae1460' }])
})
