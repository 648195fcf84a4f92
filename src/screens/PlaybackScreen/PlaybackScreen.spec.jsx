import { screen } from '@testing-library/react-native'

import { listMapAircraft, tapMap } from '../../../dev/testing/mapMessages'
import { renderAppWithHistory } from '../../../dev/testing/renderAppWithHistory'
import { pressByRole } from '../../../dev/testing/screenActions'
import { SECOND_MS } from '../../tools/time'

const FLIGHT = { callsign: 'ASA118', hex: 'a6a5d3', ageMin: 20, hasTrack: true }

async function renderPlayback(overrides) {
  const app = await renderAppWithHistory('Logbook', [{ ...FLIGHT, ...overrides }])
  await pressByRole(app, 'button', 'Playback')
  await app.advanceClock(1)
  return app
}

it('shows the logged traffic on the map', async () => {
  expect(listMapAircraft(await renderPlayback())).toMatchObject([{ name: 'ASA118', altFt: 12000 }])
})

it('opens the flight of a tapped aircraft', async () => {
  const app = await renderPlayback()
  tapMap('a6a5d3')
  await pressByRole(app, 'button', 'Open the flight of ASA118')
  expect(screen.getByRole('heading', { name: 'ASA118' })).toBeOnTheScreen()
})

it('leads from a period without logging to the next traffic', async () => {
  const app = await renderPlayback()
  await pressByRole(app, 'button', 'One hour earlier')
  await app.advanceClock(SECOND_MS, 500)
  expect(screen.getByText('Nothing was logged at this time')).toBeOnTheScreen()

  await pressByRole(app, 'button', 'Later traffic')
  await app.advanceClock(SECOND_MS)
  expect(listMapAircraft(app)).toMatchObject([{ name: 'ASA118' }])
})

it('pauses when the app goes to the background', async () => {
  const app = await renderPlayback()
  await app.setDevice({ isActive: false })
  await app.setDevice({ isActive: true })
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
})

it('highlights an emergency with its squawk', async () => {
  const app = await renderPlayback({ sightings: { emergency: { value: 7600, detail: 60 } } })
  expect(listMapAircraft(app)).toMatchObject([{ isEmergency: true, squawk: '7600' }])
})
