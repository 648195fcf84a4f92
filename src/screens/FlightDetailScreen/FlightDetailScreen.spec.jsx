import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderFlightDetail } from '../../../dev/testing/renderAppWithHistory'
import { pressByRole } from '../../../dev/testing/screenActions'
import { APP_MESSAGE, decodeMessage } from '../../mapPage/messages'

const FLIGHT = { callsign: 'ASA118', hex: 'a6a5d3', hasTrack: true }
const EARLIER_FLIGHT = { callsign: 'ASA900', hex: 'a6a5d3', ageMin: 3000 }

const getScrubber = () => screen.getByRole('adjustable', { name: /^Altitude from/ })

async function deleteFlight(app) {
  await pressByRole(app, 'button', 'Delete flight')
  await pressByRole(app, 'button', 'Delete')
  await app.advanceClock(1)
}

it('starts the scrubber at the closest point', async () => {
  await renderFlightDetail([FLIGHT])
  expect(getScrubber()).toHaveAccessibilityValue({ text: /7,500 ft, 180 kt, 1.5 nm$/ })
})

it('reads the scrubber in metric units', async () => {
  await renderFlightDetail([FLIGHT], { units: 'metric' })
  expect(getScrubber()).toHaveAccessibilityValue({ text: /2,286 m, 333 km\/h, 2.8 km$/ })
})

it('moves the aircraft on the map when a screen reader adjusts the scrubber', async () => {
  const app = await renderFlightDetail([FLIGHT])
  fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
  const { marker } = app.mapMessages
    .map((text) => decodeMessage(text, APP_MESSAGE))
    .findLast(({ type }) => type === APP_MESSAGE.trackMarker)
  expect(marker.altFt).toBe(7050)
})

it('explains a flight that never had a position', async () => {
  await renderFlightDetail([{ callsign: 'ASA118' }])
  expect(screen.getByText('No position received')).toBeOnTheScreen()
})

it('names a removed receiver', async () => {
  await renderFlightDetail([{ ...FLIGHT, receiverIds: ['receiver-1', 'deleted-1'] }])
  expect(screen.getByText('Rooftop, Removed receiver')).toBeOnTheScreen()
})

it('opens another flight of the airframe', async () => {
  const app = await renderFlightDetail([FLIGHT, EARLIER_FLIGHT])
  await pressByRole(app, 'button', 'ASA900')
  expect(screen.getByRole('heading', { name: 'ASA900' })).toBeOnTheScreen()
})

it('opens another flight once after a double press', async () => {
  const app = await renderFlightDetail([FLIGHT, EARLIER_FLIGHT])
  const row = screen.getByRole('button', { name: 'ASA900' })
  // Both presses arrive before the next render.
  act(() => [row, row].forEach((element) => fireEvent.press(element)))
  await app.advanceClock(1)
  await pressByRole(app, 'button', 'Back')
  expect(screen.getByRole('heading', { name: 'ASA118' })).toBeOnTheScreen()
})

it('shows all flights of the airframe in the Logbook, as a removable filter', async () => {
  const app = await renderFlightDetail([FLIGHT, EARLIER_FLIGHT, { callsign: 'DAL040' }])
  await pressByRole(app, 'button', 'Show all in the logbook')
  expect(screen.getByText('2 flights')).toBeOnTheScreen()

  await pressByRole(app, 'button', 'Remove filter: Airframe A6A5D3')
  expect(screen.getByText('3 flights')).toBeOnTheScreen()
})

it('returns to a Logbook without the deleted flight', async () => {
  await deleteFlight(await renderFlightDetail([FLIGHT]))
  expect(screen.getByText('No flights yet')).toBeOnTheScreen()
})

it('keeps the flight and says so when the deletion fails', async () => {
  const app = await renderFlightDetail([FLIGHT])
  await app.setDevice({ isDiskFull: true })
  await deleteFlight(app)
  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen()
})

it('says that a flight no longer exists', async () => {
  const app = await renderFlightDetail([FLIGHT, EARLIER_FLIGHT])
  await pressByRole(app, 'button', 'ASA900')
  await pressByRole(app, 'button', 'ASA118')
  await deleteFlight(app)
  await pressByRole(app, 'button', 'Back')
  expect(screen.getByText('This flight is no longer in the logbook')).toBeOnTheScreen()
})
