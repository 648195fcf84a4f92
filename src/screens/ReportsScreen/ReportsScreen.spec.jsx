import { fireEvent, screen } from '@testing-library/react-native'

import { NOW_MS } from '../../../dev/testing/logbookFixtures'
import { renderReportsScreen } from '../../../dev/testing/renderReportsScreen'
import { buildPollingPeriod } from '../../../dev/testing/reportFixtures'
import { pressByRole } from '../../../dev/testing/screenActions'
import { DAY_MS, HOUR_MS } from '../../tools/time'

const getLocalTimeMs = (hour) => new Date(2027, 0, 9, hour).getTime()
const buildFlightsAt = (...hours) => hours.map((hour) => ({ firstSeenAt: getLocalTimeMs(hour) }))
const getButton = (name) => screen.getByRole('button', { name })

describe('charts', () => {
  it('calls out the busiest hour', async () => {
    await renderReportsScreen({ flights: buildFlightsAt(9, 17, 17) })

    expect(screen.getByText('Busiest hour')).toBeOnTheScreen()
    expect(screen.getByText('17:00–18:00')).toBeOnTheScreen()
  })

  it('shows the value of a tapped bar until the next tap on it', async () => {
    const app = await renderReportsScreen({ flights: buildFlightsAt(9, 17, 17) })

    await pressByRole(app, 'button', '09:00–10:00, 1 flight')
    expect(screen.getByText('09:00–10:00')).toBeOnTheScreen()

    await pressByRole(app, 'button', '09:00–10:00, 1 flight')
    expect(screen.getByText('17:00–18:00')).toBeOnTheScreen()
  })

  it('tells an hour without traffic from an hour without logging', async () => {
    await renderReportsScreen({
      flights: buildFlightsAt(17),
      pollingPeriods: [{ startAt: getLocalTimeMs(16), endAt: getLocalTimeMs(18) }]
    })

    expect(getButton('16:00–17:00, 0 flights')).toBeOnTheScreen()
    expect(getButton('15:00–16:00, Not logged')).toBeOnTheScreen()
  })

  it('summarises a chart for screen readers', async () => {
    await renderReportsScreen({ flights: buildFlightsAt(9, 17, 17) })

    expect(screen.getByRole('img', { name: /^Flights by hour/ })).toHaveAccessibleName(
      'Flights by hour, bar chart. Busiest: 17:00–18:00, 2 flights. Periods with logging: 2 of 24.'
    )
  })

  it('shows three years by month', async () => {
    const app = await renderReportsScreen({
      flights: [{ firstSeenAt: NOW_MS - 1096 * DAY_MS }, {}]
    })

    await pressByRole(app, 'radio', 'All time')

    expect(screen.getByText('Flights by month')).toBeOnTheScreen()
    expect(getButton('January 2024, 1 flight')).toBeOnTheScreen()
  })
})

describe('figures', () => {
  it('states the logged time of the range', async () => {
    const pollingPeriods = [buildPollingPeriod(NOW_MS, 7, 1)]
    const app = await renderReportsScreen({ flights: [{}], pollingPeriods })

    await pressByRole(app, 'radio', 'Last 24 hours')

    expect(screen.getByText('Logged 6 h of 24 h')).toBeOnTheScreen()
  })

  it('lists ten of eleven operators', async () => {
    const flights = Array.from({ length: 11 }, (_, index) => ({ operator: `Airline ${index}` }))
    await renderReportsScreen({ flights })

    expect(screen.getAllByRole('button', { name: /^Airline/ })).toHaveLength(10)
  })

  it('counts only the flights and the range of the selected receiver', async () => {
    const sample = { at: NOW_MS - HOUR_MS, sectorIndex: 0 }
    const app = await renderReportsScreen({
      flights: [
        { operator: 'KLM' },
        { operator: 'KLM', receiverIds: ['receiver-1', 'receiver-2'] }
      ],
      coverage: [
        { ...sample, receiverId: 'receiver-1', distanceNm: 142 },
        { ...sample, receiverId: 'receiver-2', distanceNm: 84 }
      ]
    })

    await pressByRole(app, 'button', 'Heard by: All receivers')
    await pressByRole(app, 'radio', 'Garage')

    expect(getButton('KLM, 1 flight')).toBeOnTheScreen()
    expect(getButton('Max range 84.0 nm. Open coverage')).toBeOnTheScreen()
  })

  it('shows the four records in the selected units', async () => {
    const flight = { maxDistNm: 100, minDistNm: 1, maxAltFt: 10000, maxGsKt: 500 }
    await renderReportsScreen({ flights: [flight], units: 'metric' })

    expect(getButton(/^Farthest/)).toHaveTextContent(/185 km/)
    expect(getButton(/^Closest/)).toHaveTextContent(/1\.9 km/)
    expect(getButton(/^Highest/)).toHaveTextContent(/3,048 m/)
    expect(getButton(/^Fastest/)).toHaveTextContent(/926 km\/h/)
  })

  it('says that distance records need Home', async () => {
    await renderReportsScreen({ flights: [{}], home: null })

    expect(getButton(/^Farthest/)).toHaveTextContent(/Set Home to measure distance/)
  })
})

describe('links', () => {
  it.each([
    ['operator', 'Delta, 1 flight'],
    ['type', /^A388/]
  ])('a top %s opens the Logbook on its flights in the range', async (_, buttonName) => {
    const match = { operator: 'Delta', typeCode: 'A388' }
    const app = await renderReportsScreen({
      flights: [
        { ...match, callsign: 'DAL1' },
        { ...match, callsign: 'DAL2', firstSeenAt: NOW_MS - 20 * DAY_MS },
        { callsign: 'KLM3' }
      ]
    })

    await pressByRole(app, 'button', buttonName)

    expect(screen.getAllByRole('button', { name: /DAL1|DAL2|KLM3/ })).toHaveLength(1)
    expect(getButton(/DAL1/)).toBeOnTheScreen()
  })

  it('a record opens its flight', async () => {
    const app = await renderReportsScreen({
      flights: [
        { callsign: 'KLM1', maxAltFt: 30000 },
        { callsign: 'EJA525', maxAltFt: 45000 }
      ]
    })

    await pressByRole(app, 'button', /^Highest/)

    expect(screen.getByRole('heading', { name: /EJA525/ })).toBeOnTheScreen()
  })
})

describe('states', () => {
  it('keeps the figures of the previous range until those of the next are loaded', async () => {
    const app = await renderReportsScreen({ flights: [{ operator: 'KLM' }] })

    fireEvent.press(screen.getByRole('radio', { name: 'All time' }))

    expect(getButton('KLM, 1 flight')).toBeOnTheScreen()
    await app.advanceClock(0)
  })

  it('has an empty state for an empty logbook', async () => {
    await renderReportsScreen()

    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen()
  })

  it('offers all time when the range has no flights', async () => {
    const flights = [{ operator: 'KLM', firstSeenAt: NOW_MS - 20 * DAY_MS }]
    const app = await renderReportsScreen({ flights })

    await pressByRole(app, 'button', 'Show all time')

    expect(getButton('KLM, 1 flight')).toBeOnTheScreen()
  })

  it('offers all receivers when the selected one has no flights', async () => {
    const app = await renderReportsScreen({ flights: [{ operator: 'KLM' }] })
    await pressByRole(app, 'button', 'Heard by: All receivers')
    await pressByRole(app, 'radio', 'Garage')

    await pressByRole(app, 'button', 'Show all receivers')

    expect(getButton('KLM, 1 flight')).toBeOnTheScreen()
  })

  it('recovers from a failed query with Try again', async () => {
    const app = await renderReportsScreen({ flights: [{ operator: 'KLM' }] })
    await app.logbookConnection.execute('ALTER TABLE dayRecord RENAME TO renamed')
    await pressByRole(app, 'radio', 'All time')
    await app.logbookConnection.execute('ALTER TABLE renamed RENAME TO dayRecord')

    await pressByRole(app, 'button', 'Try again')

    expect(getButton('KLM, 1 flight')).toBeOnTheScreen()
  })
})
