import { fireEvent, screen } from '@testing-library/react-native'

import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { renderAppWithHistory, scrollFeedTo } from '../../../dev/testing/renderAppWithHistory'
import { pressButtons, pressByRole } from '../../../dev/testing/screenActions'
import { SECOND_MS } from '../../tools/time'

const LOW_PASS = { callsign: 'DAL543', sightings: { lowPass: { value: 1400, detail: 1.9 } } }
const MILITARY = { callsign: 'RCH418', sightings: { military: {}, rareType: { value: 1 } } }
const NEW_AIRFRAMES = [1, 2, 3].map((ageMin) => ({
  ageMin,
  registration: `N${ageMin}AA`,
  sightings: { newAirframe: {} }
}))

const renderFeed = (entries, settings) => renderAppWithHistory('Sightings', entries, settings)
const getCard = (name) => screen.getByRole('button', { name })

async function serveEmergency(app) {
  app.receiver.setBehavior({ aircraft: [{ ...THREE_AIRCRAFT[0], squawk: '7700' }] })
  await app.advanceClock(4 * SECOND_MS, SECOND_MS)
}

it('says that nothing is notable yet', async () => {
  await renderFeed([])
  expect(screen.getByText('Nothing notable yet')).toBeOnTheScreen()
})

it('shows one card per flight with a badge per kind and the key value', async () => {
  await renderFeed([MILITARY])
  expect(getCard('RCH418')).toHaveTextContent(/Military.*Rare type.*RCH418.*2ndtime logged/)
})

it('shows a low pass in the selected units', async () => {
  await renderFeed([LOW_PASS], { units: 'metric' })
  expect(getCard('DAL543')).toHaveTextContent(/427 mat 3.5 km/)
})

it('lists only the chosen kind', async () => {
  const app = await renderFeed([LOW_PASS, MILITARY])
  await pressByRole(app, 'radio', 'Military')
  expect(screen.getAllByText(/DAL543|RCH418/)).toEqual([screen.getByText('RCH418')])
})

it.each([
  [9, 1],
  [10, 0]
])('an emergency code of %i s has %i reception error notes', async (detail, expectedCount) => {
  await renderFeed([{ sightings: { emergency: { value: 7700, detail } } }])
  expect(screen.queryAllByText(/may be a reception error/)).toHaveLength(expectedCount)
})

it('groups the flights of a day that are only a new airframe', async () => {
  await renderFeed(NEW_AIRFRAMES)
  expect(getCard('3 new airframes')).toHaveTextContent(/N1AA, N2AA and 1 more/)
})

it('lists the members of an expanded group', async () => {
  const app = await renderFeed(NEW_AIRFRAMES)
  await pressByRole(app, 'button', '3 new airframes')
  expect(getCard('N3AA')).toBeOnTheScreen()
})

it('shows a new sighting at once while at the top', async () => {
  await serveEmergency(await renderFeed([LOW_PASS]))
  expect(getCard('KLM1234')).toHaveTextContent(/7700squawk/)
})

it('offers a new sighting without inserting it while scrolled', async () => {
  const app = await renderFeed([LOW_PASS])
  await scrollFeedTo(app, 50)
  await serveEmergency(app)
  expect(screen.queryByText('KLM1234')).toBeNull()

  await pressByRole(app, 'button', 'New sightings')
  expect(getCard('KLM1234')).toBeOnTheScreen()
})

it('opens playback from the tile of a card', async () => {
  const app = await renderFeed([{ ...LOW_PASS, hasTrack: true }])
  await pressByRole(app, 'button', 'Play back DAL543')
  expect(getCard('Open the flight of DAL543')).toBeOnTheScreen()
})

describe('deleting a member of an expanded group', () => {
  async function deleteMember(entries, registration) {
    const app = await renderFeed(entries)
    await pressButtons(app, /^\d new airframes?$/)
    fireEvent.press(screen.getAllByRole('button', { name: registration }).at(-1))
    await app.advanceClock(1)
    await pressButtons(app, 'Delete flight', 'Delete')
    await app.advanceClock(1)
    return app
  }

  it('updates the count and the names of the group', async () => {
    await deleteMember(NEW_AIRFRAMES, 'N1AA')
    expect(getCard('2 new airframes')).toHaveTextContent(/N2AA, N3AA[^ ]*$/)
  })

  it('keeps the update when the group is collapsed in a scrolled feed', async () => {
    const app = await deleteMember(NEW_AIRFRAMES, 'N1AA')
    await scrollFeedTo(app, 50)
    await pressButtons(app, '2 new airframes')
    expect(getCard('2 new airframes')).toHaveTextContent(/N2AA, N3AA[^ ]*$/)
  })

  it('removes the group with its last member', async () => {
    await deleteMember([NEW_AIRFRAMES[0], LOW_PASS], 'N1AA')
    expect(screen.queryByText(/new airframe/)).toBeNull()
  })

  it('shows new sightings in a feed that became empty', async () => {
    await serveEmergency(await deleteMember([NEW_AIRFRAMES[0]], 'N1AA'))
    expect(getCard('KLM1234')).toBeOnTheScreen()
  })
})
