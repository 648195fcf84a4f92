import { fireEvent, screen } from '@testing-library/react-native'

import { NOW_MS } from '../../../dev/testing/logbookFixtures'
import { renderReportsScreen } from '../../../dev/testing/renderReportsScreen'
import { buildCoverageSamples, buildOutline } from '../../../dev/testing/reportFixtures'
import { pressByRole } from '../../../dev/testing/screenActions'
import { DAY_MS, HOUR_MS } from '../../tools/time'

const SAMPLE = { receiverId: 'receiver-1', at: NOW_MS - HOUR_MS, sectorIndex: 40, distanceNm: 142 }
const TWO_RECEIVER_SAMPLES = [
  SAMPLE,
  { ...SAMPLE, sectorIndex: 0, distanceNm: 58 },
  { ...SAMPLE, receiverId: 'receiver-2', sectorIndex: 18, distanceNm: 84 }
]

async function openCoverage(options) {
  const app = await renderReportsScreen({ flights: [{}], ...options })
  await pressByRole(app, 'button', /^Coverage/)
  return app
}

const getPlot = () => screen.getByRole('img', { name: /^Polar plot/ })

describe('Coverage screen', () => {
  it('shows the figures of a receiver', async () => {
    await openCoverage({
      flights: [{}, {}, { receiverIds: ['receiver-1', 'receiver-2'] }],
      coverage: TWO_RECEIVER_SAMPLES
    })

    expect(screen.getByTestId('coverage-receiver-1')).toHaveTextContent(
      /Farthest142 nm SSWAverage100 nmFlights heard3Only this one2$/
    )
  })

  it('summarises the plot in the selected units', async () => {
    await openCoverage({ coverage: TWO_RECEIVER_SAMPLES, units: 'metric' })

    expect(getPlot()).toHaveAccessibleName(
      /Rooftop reaches 263 km to the SSW\. Garage reaches 156 km to the E\.$/
    )
  })

  it('removes the outline of a receiver that is unchecked', async () => {
    const app = await openCoverage({ coverage: TWO_RECEIVER_SAMPLES })
    fireEvent(getPlot(), 'layout', { nativeEvent: { layout: { width: 320, height: 320 } } })

    await pressByRole(app, 'checkbox', 'Rooftop')

    expect(screen.getAllByTestId('coverage-outline', { hidden: true })).toHaveLength(1)
  })

  it('names the weakest direction', async () => {
    await openCoverage({
      flights: new Array(100).fill({}),
      coverage: buildCoverageSamples('receiver-1', SAMPLE.at, buildOutline(120, 270))
    })

    expect(screen.getByText(/^Rooftop hears least to the west\./)).toBeOnTheScreen()
  })

  it('opens on the range of Reports', async () => {
    const app = await renderReportsScreen({ flights: [{}], coverage: [SAMPLE] })
    await pressByRole(app, 'radio', 'Last 30 days')

    await pressByRole(app, 'button', /Open coverage$/)

    expect(screen.getByRole('radio', { name: 'Last 30 days' })).toBeChecked()
  })

  it('offers all time when the range has no positions', async () => {
    const app = await openCoverage({ coverage: [{ ...SAMPLE, at: NOW_MS - 40 * DAY_MS }] })

    await pressByRole(app, 'button', 'Show all time')

    expect(getPlot()).toHaveAccessibleName(/Rooftop reaches 142 nm/)
  })

  it('has an empty state before the first position', async () => {
    await openCoverage()

    expect(screen.getByText('No coverage yet')).toBeOnTheScreen()
  })

  it('asks for Home when there is none', async () => {
    await openCoverage({ home: null })

    expect(screen.getByText('Coverage needs your Home')).toBeOnTheScreen()
  })
})
