import { fireEvent, screen } from '@testing-library/react-native'

import { THREE_AIRCRAFT } from '../../dev/mockReceiver/threeAircraft'
import { buildStoredRule, MILITARY_ROW } from '../../dev/testing/alertFixtures'
import { renderAppWithTraffic } from '../../dev/testing/renderAppWithTraffic'
import { enterText, pressButtons, pressByRole } from '../../dev/testing/screenActions'
import { MINUTE_MS, SECOND_MS } from '../tools/time'

const querySheet = () => screen.queryByLabelText('Aircraft details')
const queryFlightDetail = () => screen.queryByRole('button', { name: 'Delete flight' })

function renderWithNotification(options) {
  return renderAppWithTraffic({
    aircraftLists: [[MILITARY_ROW]],
    rules: [buildStoredRule('military')],
    device: { notificationPermission: 'granted' },
    ...options
  })
}

async function pressFirstNotification(app) {
  await app.pressNotification(1)
  await app.advanceClock(4 * SECOND_MS)
}

/** Restarts the app as the press of a notification with `data` does. */
async function launchFromNotification(app, data) {
  jest.spyOn(app.platform.notifications, 'subscribeToPress').mockImplementation((listener) => {
    listener(data)
    return () => {}
  })
  await app.restart()
  await app.advanceClock(4 * SECOND_MS)
}

test('a notification opens its live aircraft from another screen', async () => {
  const app = await renderWithNotification()
  await pressButtons(app, 'Settings')

  await pressFirstNotification(app)

  expect(querySheet()).toHaveTextContent(/RCH418/)
})

test('the toast of an alert opens its aircraft', async () => {
  const app = await renderWithNotification({ device: { notificationPermission: 'denied' } })

  await pressButtons(app, 'Show')

  expect(querySheet()).toHaveTextContent(/RCH418/)
})

test('a notification opens the flight of an aircraft that left while in the background', async () => {
  const app = await renderWithNotification()
  await app.setDevice({ isActive: false })
  app.receivers[0].setBehavior({ aircraft: [] })
  await app.advanceClock(20 * MINUTE_MS)

  await pressFirstNotification(app)

  expect(queryFlightDetail()).toBeOnTheScreen()
})

test('on a cold start the first poll is awaited', async () => {
  const app = await renderWithNotification()
  app.receivers[0].setBehavior({ delayMs: 2 * SECOND_MS })

  await launchFromNotification(app, app.getDevice().notifications[0].data)

  expect(querySheet()).toHaveTextContent(/RCH418/)
})

test('a flight that was deleted gets a message', async () => {
  const app = await renderWithNotification()

  await launchFromNotification(app, { mode: 'real', hex: '485f82', flightId: '1' })

  expect(screen.getByText('That flight is no longer in the logbook.')).toBeOnTheScreen()
})

test('a summary opens the recent alerts', async () => {
  const app = await renderWithNotification({
    aircraftLists: [[...THREE_AIRCRAFT, MILITARY_ROW]],
    rules: [buildStoredRule('withinDistance', { distanceNm: 100 })]
  })

  await pressFirstNotification(app)

  expect(screen.getAllByText('Near Home')).toHaveLength(4)
})

describe('a real alert pressed in demo mode', () => {
  async function renderDemo() {
    const app = await renderWithNotification()
    await pressButtons(app, 'Settings')
    await pressByRole(app, 'switch', /^Demo mode/)
    return app
  }

  async function leaveDemo(app) {
    await app.pressNotification(1)
    await pressButtons(app, 'Leave demo')
  }

  test('opens after leaving the demo', async () => {
    const app = await renderDemo()
    await leaveDemo(app)
    await pressButtons(app, 'Keep')
    await app.advanceClock(2 * SECOND_MS)
    expect(querySheet()).toHaveTextContent(/RCH418/)
  })

  test('offers to delete the demo records', async () => {
    await leaveDemo(await renderDemo())
    expect(screen.getByText('Delete the demo records?')).toBeOnTheScreen()
  })

  test('closes the playback of demo traffic', async () => {
    const app = await renderDemo()
    app.receivers[0].setBehavior({ aircraft: [] })
    await app.advanceClock(2 * SECOND_MS)
    await pressButtons(app, 'Back', 'What was that?')
    fireEvent.press(screen.getAllByRole('button', { name: / nm$/ })[0])
    expect(screen.getByText('Not live')).toBeOnTheScreen()
    await leaveDemo(app)
    expect(screen.queryByText('Not live', { includeHiddenElements: true })).toBeNull()
  })
})

test('a notification asks before it discards an edited form', async () => {
  const app = await renderWithNotification()
  await pressButtons(app, 'Alerts', 'Add alert')
  await enterText(app, 'Registration or ICAO hex', 'PH-BKO')

  await pressFirstNotification(app)

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})
