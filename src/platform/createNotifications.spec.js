import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native'

import { setOperatingSystem } from '../../dev/testing/native/setOperatingSystem'
import { createNotifications } from './createNotifications'

jest.mock('@notifee/react-native', () =>
  require('../../dev/testing/native/createNotifeeMock').createNotifeeMock()
)

const ALERT = { title: 'Military', body: 'RCH418', data: { hex: 'ae1460' }, channelName: 'Alerts' }

function buildNotifications({ os, version, status = 'AUTHORIZED' }) {
  setOperatingSystem(os, version)
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status]
  })
  const values = new Map()
  return createNotifications({
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value)
  })
}

describe('the permission', () => {
  it.each([
    ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 18, 'DENIED', 'denied'],
    ['ios', 18, 'AUTHORIZED', 'granted'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'AUTHORIZED', 'granted']
  ])('on %s %d with status %s is %s before any request', async (os, version, status, expected) => {
    expect(await buildNotifications({ os, version, status }).getPermission()).toBe(expected)
  })

  it('is denied after a refused request on Android', async () => {
    const notifications = buildNotifications({ os: 'android', status: 'DENIED' })

    expect(await notifications.requestPermission()).toBe('denied')
  })

  it('is denied while the Android channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true)

    expect(await buildNotifications({ os: 'android' }).getPermission()).toBe('denied')
  })
})

describe('a notification', () => {
  it('uses a channel of high importance on Android', async () => {
    await buildNotifications({ os: 'android' }).show(ALERT)

    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      name: 'Alerts',
      importance: AndroidImportance.HIGH
    })
  })

  it('opens the app with its data on Android', async () => {
    await buildNotifications({ os: 'android' }).show(ALERT)

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      data: { hex: 'ae1460' },
      android: { channelId: 'alerts', pressAction: { id: 'default' }, smallIcon: 'ic_notification' }
    })
  })

  it.each([
    ['android', '&lt;b&gt;A&amp;B<br>C'],
    ['ios', '<b>A&B\nC']
  ])('shows markup in the body as text on %s', async (os, expectedBody) => {
    await buildNotifications({ os }).show({ ...ALERT, body: '<b>A&B\nC' })

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody)
  })
})
