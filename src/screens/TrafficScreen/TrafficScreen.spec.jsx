import { screen } from '@testing-library/react-native'

import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { renderAppWithTraffic } from '../../../dev/testing/renderAppWithTraffic'
import { pressByRole } from '../../../dev/testing/screenActions'
import { SECOND_MS } from '../../tools/time'

const [KLM] = THREE_AIRCRAFT

async function openTraffic(options) {
  const app = await renderAppWithTraffic(options)
  await pressByRole(app, 'tab', 'Traffic')
  return app
}

const listCallsigns = () =>
  screen.getAllByText(/^[A-Z]{3}\d{4}$/).map(({ props }) => props.children)

describe('Traffic tab', () => {
  it('lists the nearest aircraft first', async () => {
    await openTraffic()

    expect(listCallsigns()).toEqual(['KLM1234', 'UAL1974', 'SWA2432'])
  })

  it('sorts by a numeric column from its header', async () => {
    const app = await openTraffic()

    await pressByRole(app, 'button', 'Sort by Altitude')

    expect(listCallsigns()).toEqual(['SWA2432', 'UAL1974', 'KLM1234'])
  })

  it('sorts by registration from the choice of identity columns', async () => {
    const app = await openTraffic()

    await pressByRole(app, 'button', 'Sort by callsign, registration or type')
    await pressByRole(app, 'radio', 'Registration')

    expect(listCallsigns()).toEqual(['UAL1974', 'SWA2432', 'KLM1234'])
  })

  it('lists an aircraft without a position, but does not count it as on the map', async () => {
    await openTraffic({ aircraftLists: [[KLM, { hex: 'a3ef7e' }]] })

    expect(screen.getByText('2 aircraft · 1 on map')).toBeOnTheScreen()
  })

  it('marks an aircraft as stale after 60 s of silence', async () => {
    const app = await openTraffic({ aircraftLists: [[KLM]] })

    app.receivers[0].setBehavior({ aircraft: [] })
    await app.advanceClock(65 * SECOND_MS)

    expect(screen.getByRole('button', { name: /KLM1234/ })).toHaveTextContent(/Stale/)
  })
})
