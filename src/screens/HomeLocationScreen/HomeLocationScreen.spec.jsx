import { fireEvent, screen } from '@testing-library/react-native'

import { renderAppWithTraffic } from '../../../dev/testing/renderAppWithTraffic'
import { enterText, pressButtons, readStoredSlice } from '../../../dev/testing/screenActions'
import { encodeMessage, PAGE_MESSAGE } from '../../mapPage/messages'

const DENVER = { lat: 39.85, lon: -104.67 }

async function openHomeLocation(options) {
  const app = await renderAppWithTraffic(options)
  await pressButtons(app, 'Settings', /^Home location/)
  return app
}

async function dragMap(app, center) {
  const message = encodeMessage(PAGE_MESSAGE.move, { ...center, zoom: 9 })
  fireEvent(screen.getByTestId('map-web-view'), 'message', message)
  await app.advanceClock(1)
}

async function saveHome(app) {
  await pressButtons(app, 'Save')
  return (await readStoredSlice(app, 'settings')).home
}

test('a moved pin takes the elevation of the nearest airport', async () => {
  const app = await openHomeLocation()

  await dragMap(app, DENVER)

  expect(await saveHome(app)).toEqual({ ...DENVER, elevationFt: 5431 })
})

test('saving returns to the previous screen without a confirmation dialog', async () => {
  const app = await openHomeLocation()

  await dragMap(app, DENVER)
  await saveHome(app)

  expect(screen.getByRole('button', { name: /39\.8500° N, 104\.6700° W/ })).toBeOnTheScreen()
})

test('a small correction of the pin keeps the stored elevation', async () => {
  const app = await openHomeLocation({ home: { ...DENVER, elevationFt: 5500 } })

  await dragMap(app, { lat: 39.851, lon: -104.67 })

  expect((await saveHome(app)).elevationFt).toBe(5500)
})

test('an elevation typed in metres survives a move of the pin', async () => {
  const app = await openHomeLocation({ units: 'metric' })

  await enterText(app, 'Elevation', '1 700')
  await dragMap(app, DENVER)

  expect((await saveHome(app)).elevationFt).toBe(5577)
})

test('saving in metric units without edits changes nothing', async () => {
  const home = { lat: 52.3086017, lon: 4.7638897, elevationFt: 121 }
  const app = await openHomeLocation({ units: 'metric', home })

  expect(await saveHome(app)).toEqual(home)
})

test('typed coordinates accept a decimal comma', async () => {
  const app = await openHomeLocation()

  await enterText(app, 'Latitude', '52,308')
  await enterText(app, 'Longitude', ' 4,764 ')

  expect(await saveHome(app)).toMatchObject({ lat: 52.308, lon: 4.764 })
})

test('a pasted pair fills both coordinates', async () => {
  const app = await openHomeLocation()

  await enterText(app, 'Latitude', '39.85, -104.67')

  expect(await saveHome(app)).toMatchObject(DENVER)
})

test('a latitude out of range gets a message', async () => {
  const app = await openHomeLocation()

  await enterText(app, 'Latitude', '91')
  await pressButtons(app, 'Save')

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from -90 to 90.')
})

test('without Home the pin starts among the live traffic', async () => {
  await openHomeLocation({ home: null })

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('34.05')
})

test('without Home and traffic nothing is saved until a position is chosen', async () => {
  const app = await openHomeLocation({ home: null, aircraftLists: [] })

  expect(await saveHome(app)).toBeNull()
})

test('a denied location points to the pin', async () => {
  const app = await openHomeLocation({ device: { locationPermission: 'denied' } })

  await pressButtons(app, 'Locate me')

  expect(screen.getByText('Place the pin by hand instead.')).toBeOnTheScreen()
})
