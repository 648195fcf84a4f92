import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { THREE_AIRCRAFT } from '../../../../dev/mockReceiver/threeAircraft'
import { tapMap } from '../../../../dev/testing/mapMessages'
import { renderAppWithTraffic } from '../../../../dev/testing/renderAppWithTraffic'
import { pressByRole } from '../../../../dev/testing/screenActions'
import { MINUTE_MS, SECOND_MS } from '../../../tools/time'

const [KLM] = THREE_AIRCRAFT

const getSheet = () => screen.getByLabelText('Aircraft details')

async function openSheet({ row = KLM, ...options } = {}) {
  const app = await renderAppWithTraffic({ aircraftLists: [[row]], ...options })
  tapMap(row.hex)
  await app.advanceClock(1)
  return app
}

afterEach(() => jest.restoreAllMocks())

describe('aircraft sheet', () => {
  it('shows every field of the specification', async () => {
    await openSheet()

    const fields = [
      'Altitude8,500 ft',
      'Ground speed210 kt',
      'Vertical rate+1,280 ft/min',
      'Heading092° E',
      'From home12.8 nm065° ENE',
      'RegistrationPH-KZD',
      'ICAO hex4840D6',
      'TypeFokker 70',
      'CallsignKLM1234',
      'Squawk4621',
      'OperatorKLM',
      'Last seen',
      'Rooftopnow-18.2 dBFS'
    ]
    for (const field of fields) expect(getSheet()).toHaveTextContent(field, { exact: false })
  })

  it('shows metric units', async () => {
    await openSheet({ units: 'metric' })

    expect(getSheet()).toHaveTextContent(/2,591 m.*390 km\/h.*\+6\.5 m\/s.*23\.6 km/)
  })

  it('shows a dash for each missing field', async () => {
    await openSheet({ row: { hex: '~123456' } })

    expect(getSheet()).toHaveTextContent(/Altitude—Ground speed—.*Registration—.*Squawk—/)
  })

  it('offers to set Home instead of the distance', async () => {
    await openSheet({ home: null })

    expect(getSheet()).toHaveTextContent(/From home—Set Home/)
  })

  it('updates with each poll', async () => {
    const app = await openSheet()

    app.receivers[0].setBehavior({ aircraft: [{ ...KLM, alt_baro: 8550 }] })
    await app.advanceClock(2 * SECOND_MS)

    expect(getSheet()).toHaveTextContent(/Altitude8,550 ft/)
  })

  it('keeps the last state of an aircraft that is removed', async () => {
    const app = await openSheet()

    app.receivers[0].setBehavior({ aircraft: [] })
    await app.advanceClock(4 * MINUTE_MS)

    expect(getSheet()).toHaveTextContent(/KLM1234F70Stale/)
  })

  it('drops the selection of an aircraft that was removed while another tab was open', async () => {
    const app = await openSheet()
    await pressByRole(app, 'tab', 'Reports')
    app.receivers[0].setBehavior({ aircraft: [] })
    await app.advanceClock(4 * MINUTE_MS)

    await pressByRole(app, 'tab', 'Map')
    app.receivers[0].setBehavior({ aircraft: [KLM] })
    await app.advanceClock(2 * SECOND_MS)

    expect(screen.queryByLabelText('Aircraft details')).toBeNull()
  })

  it('shows that the airframe is watched', async () => {
    const app = await openSheet()

    await pressByRole(app, 'button', 'Watch this airframe')

    expect(screen.getByRole('button', { name: 'Watching' })).toBeOnTheScreen()
  })

  it.each([
    ['Rooftop', 1],
    ['Garage', 0]
  ])(
    'with the filter on %s, %i sheets of a Rooftop aircraft stay open',
    async (name, expectedCount) => {
      const app = await openSheet({ aircraftLists: [[KLM], []], device: { size: 'tablet' } })
      await pressByRole(app, 'button', /^Receiver filter/)
      await pressByRole(app, 'radio', name)
      expect(screen.queryAllByLabelText('Aircraft details')).toHaveLength(expectedCount)
    }
  )

  it("closes on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await openSheet({ device: { size: 'tablet' } })

    const [, handleBack] = addListener.mock.lastCall
    act(() => void handleBack())

    expect(screen.queryByLabelText('Aircraft details')).toBeNull()
  })
})
