import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { renderAppWithHistory } from '../../../dev/testing/renderAppWithHistory'
import { pressByRole } from '../../../dev/testing/screenActions'
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../tools/time'

const DAY_MIN = DAY_MS / MINUTE_MS
const FLIGHTS = [
  { callsign: 'KLM601', registration: 'PH-BKO', operator: 'KLM Royal Dutch Airlines', ageMin: 1 },
  {
    callsign: 'ASA118',
    maxAltFt: 16450,
    minDistNm: 1.7,
    ageMin: DAY_MIN,
    receiverIds: ['deleted-1']
  },
  { callsign: 'DAL040', ageMin: 10 * DAY_MIN }
]

const renderLogbook = (entries = FLIGHTS) => renderAppWithHistory('Logbook', entries)
const listCallsigns = () =>
  screen
    .queryAllByRole('button', { name: /^[A-Z]{3}\d+,/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0])

async function searchFor(app, text) {
  const field = screen.getByLabelText(/^Search by/)
  fireEvent.changeText(field, text)
  fireEvent(field, 'submitEditing')
  await app.advanceClock(1)
}

async function pickDay(app, fieldName, ageDays) {
  await pressByRole(app, 'button', fieldName)
  fireEvent(screen.getByTestId('date-picker'), 'confirm', app.clock.getNowMs() - ageDays * DAY_MS)
}

it('lists flights newest first', async () => {
  await renderLogbook()
  expect(listCallsigns()).toEqual(['KLM601', 'ASA118', 'DAL040'])
})

it('counts the flights of each day in its header', async () => {
  await renderLogbook()
  expect(screen.getByRole('heading', { name: /Yesterday/ })).toHaveTextContent('Yesterday 1 flight')
})

it('marks a flight that is being heard as live', async () => {
  const app = await renderLogbook([])
  app.receiver.setBehavior({ aircraft: THREE_AIRCRAFT.slice(0, 1) })
  await app.advanceClock(4 * SECOND_MS, SECOND_MS)
  expect(screen.getByRole('button', { name: /^KLM1234, PH-KZD, F70, .* – Live/ })).toBeOnTheScreen()
})

it('searches after a pause in typing', async () => {
  await renderLogbook()
  fireEvent.changeText(screen.getByLabelText(/^Search by/), 'phbk')
  expect(listCallsigns()).toHaveLength(3)
  await waitFor(() => expect(listCallsigns()).toEqual(['KLM601']), { timeout: 20 * SECOND_MS })
})

it('highlights the matched prefix of a registration', async () => {
  await searchFor(await renderLogbook(), 'phbk')
  expect(screen.getByText('PH-BK')).toHaveStyle({ color: '#4CC9E6' })
})

it('shows the operator when only it matches', async () => {
  await searchFor(await renderLogbook(), 'dutch')
  expect(screen.getByText('KLM Royal Dutch Airlines')).toBeOnTheScreen()
})

it('leads from a search without matches back to all flights', async () => {
  const app = await renderLogbook()
  await searchFor(app, 'concorde')
  await pressByRole(app, 'button', 'Show all flights')
  expect(listCallsigns()).toHaveLength(3)
})

it('includes both picked days in the date range', async () => {
  const app = await renderLogbook()
  await pressByRole(app, 'button', 'Dates: Any date')
  await pickDay(app, 'First day', 10)
  await pickDay(app, 'Last day', 1)
  await pressByRole(app, 'button', 'Apply')
  expect(listCallsigns()).toEqual(['ASA118', 'DAL040'])
})

it('applies a date preset at once', async () => {
  const app = await renderLogbook()
  await pressByRole(app, 'button', 'Dates: Any date')
  await pressByRole(app, 'button', 'Last 7 days')
  expect(listCallsigns()).toEqual(['KLM601', 'ASA118'])
})

it('filters by a removed receiver', async () => {
  const app = await renderLogbook()
  await pressByRole(app, 'button', 'Heard by: All receivers')
  await pressByRole(app, 'radio', 'Removed receiver')
  expect(listCallsigns()).toEqual(['ASA118'])
})

it('numbers several removed receivers', async () => {
  const app = await renderLogbook([{ receiverIds: ['deleted-1', 'deleted-2'] }])
  await pressByRole(app, 'button', 'Heard by: All receivers')
  expect(screen.getByRole('radio', { name: 'Removed receiver 2' })).toBeOnTheScreen()
})

it('recovers from a failed query', async () => {
  const app = await renderLogbook()
  app.failQueries(/sightingKinds/)
  await searchFor(app, 'klm')
  expect(screen.getByText('The logbook could not be read')).toBeOnTheScreen()

  app.failQueries(null)
  await pressByRole(app, 'button', 'Try again')
  expect(listCallsigns()).toEqual(['KLM601'])
})

it('shows the filter of a report as a removable chip', async () => {
  const app = await renderAppWithHistory('Reports', FLIGHTS)
  await pressByRole(app, 'button', /^KLM Royal Dutch Airlines/)
  await app.advanceClock(1)
  expect(listCallsigns()).toEqual(['KLM601'])
  expect(
    screen.getByRole('button', { name: 'Remove filter: KLM Royal Dutch Airlines' })
  ).toBeOnTheScreen()
})
