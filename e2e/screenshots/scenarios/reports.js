import { writeFlights } from '../../../dev/testing/logbookFixtures'
import {
  buildCoverageSamples,
  buildOutline,
  buildPollingPeriod
} from '../../../dev/testing/reportFixtures'
import { buildState } from '../../../dev/testing/storedState'
import { RECEIVER_DEFAULTS } from '../../../src/receivers'
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/tools/time'
import { openTab, pressButton } from '../../support/pageActions'

const RECEIVERS = ['Rooftop antenna on the north-east chimney', 'Garage', 'Attic', 'Shed'].map(
  (name, index) => ({
    ...RECEIVER_DEFAULTS,
    id: `receiver-${index}`,
    name,
    host: '127.0.0.1',
    port: 8080 + index,
    enabled: false
  })
)
const OPERATORS = ['Aerolíneas Argentinas Cargo y Servicios', 'KLM', 'Scandinavian Airlines System']
const WEEK_OPERATORS =
  'Southwest Delta American United SkyWest Alaska JetBlue Spirit FedEx Qantas'.split(' ')
const WEEK_TYPE_CODES = 'B738 E75L A321 B38M C172 A320 B739 B789 A359 R44'.split(' ')

async function openReports({ app, page }, { writeLogbook, ...settings } = {}) {
  await app.open({ state: buildState(settings), writeLogbook })
  await openTab(page, 'Reports')
}

function selectRange(page, name) {
  return page.getByRole('radio', { name }).click()
}

async function captureAt(locator, capture, name) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }))
  await capture(name)
}

/** The hour in the browser's time zone, ignoring daylight saving. */
function getPacificHour(timeMs) {
  return new Date(timeMs - 8 * HOUR_MS).getUTCHours()
}

/** A week of flights with a daily cycle, without logging in the small hours and on one day. */
async function writeWeek(logbook, nowMs) {
  const hourStartsMs = Array.from({ length: 7 * 24 }, (_, index) => nowMs - (index + 1) * HOUR_MS)
    .filter((startMs) => getPacificHour(startMs) > 2)
    .filter((startMs) => Math.abs(nowMs - 4 * DAY_MS - startMs) > 0.8 * DAY_MS)
  const flights = hourStartsMs.flatMap((firstSeenAt) => {
    const flightCount = Math.round(14 * Math.sin((getPacificHour(firstSeenAt) - 3) / 7.5))
    return Array.from({ length: flightCount }, (_, index) => ({
      firstSeenAt,
      hex: `a0000${index.toString(16)}`,
      callsign: `DAL${100 + index}`,
      receiverIds: [RECEIVERS[1].id],
      operator: WEEK_OPERATORS[index] ?? null,
      typeCode: WEEK_TYPE_CODES[index] ?? null,
      maxAltFt: 41000 - 1000 * index,
      maxGsKt: 480 + index,
      minDistNm: 0.4 + index,
      maxDistNm: 142 - index
    }))
  })
  await writeFlights(logbook, flights)
  await logbook.write({
    pollingPeriods: hourStartsMs.map((startAt) => ({ startAt, endAt: startAt + HOUR_MS })),
    coverage: buildCoverageSamples(RECEIVERS[1].id, nowMs - HOUR_MS, buildOutline(142, 0))
  })
}

/** Three years of flights, without any in the latest three days and in a gap of four months. */
async function writeThreeYears(logbook, nowMs) {
  const ages = Array.from({ length: 1095 }, (_, index) => index + 3).filter(
    (ageDays) => ageDays < 300 || ageDays > 420
  )
  await writeFlights(
    logbook,
    ages.map((ageDays) => ({
      firstSeenAt: nowMs - ageDays * DAY_MS - (ageDays % 7) * HOUR_MS,
      receiverIds: [RECEIVERS[ageDays % RECEIVERS.length].id],
      operator: OPERATORS[(ageDays % 5) % OPERATORS.length],
      typeCode: ageDays % 3 === 0 ? 'A388' : 'B738',
      maxAltFt: 30000 + ageDays,
      maxDistNm: ageDays / 5
    }))
  )
  await logbook.write({
    pollingPeriods: ages.map((days) => buildPollingPeriod(nowMs, days * 24 + 9, days * 24)),
    coverage: RECEIVERS.flatMap(({ id }, index) =>
      buildCoverageSamples(id, nowMs - 3 * DAY_MS, buildOutline(210 - 45 * index, 90 * index))
    )
  })
}

export async function captureWeek({ app, page, capture }) {
  const writeLogbook = (logbook) => writeWeek(logbook, app.clock.getNowMs())
  await openReports({ app, page }, { receivers: [RECEIVERS[1]], writeLogbook })
  await page.getByText('Busiest hour').waitFor()
  await capture('week')
  await captureAt(page.getByText('Top operators'), capture, 'top-lists')
  await captureAt(page.getByText('Records'), capture, 'records')
  await selectRange(page, 'Last 30 days')
  await captureAt(page.getByText('Airframes'), capture, 'month')
  await selectRange(page, 'Last 24 hours')
  await pressButton(page, /^(3.AM|03:00)/)
  await capture('tapped-bar')
}

export async function captureDemo({ app, page, capture }) {
  await openReports({ app, page }, { demo: true })
  await page.getByText(/^Logged \d{2,} h/).waitFor()
  await page.waitForTimeout(6 * SECOND_MS)
  await capture('demo')
  await pressButton(page, /Open coverage/)
  await capture('coverage')
  await page.getByRole('switch', { name: /^Show outline/ }).click()
  await pressButton(page, 'Back')
  await openTab(page, 'Map')
  await page.locator('iframe').hover()
  await page.mouse.wheel(0, 600)
  await capture('coverage-on-map')
}

export async function captureThreeYears({ app, page, capture }) {
  const writeLogbook = (logbook) => writeThreeYears(logbook, app.clock.getNowMs())
  await openReports({ app, page }, { receivers: RECEIVERS, units: 'metric', writeLogbook })
  await selectRange(page, 'Last 24 hours')
  await capture('empty-range')
  await pressButton(page, 'Show all time')
  await capture('three-years')
  await pressButton(page, /^Heard by/)
  await page.getByRole('radio', { name: RECEIVERS[0].name }).click()
  await captureAt(page.getByText('Top operators'), capture, 'long-names')
  await pressButton(page, /Open coverage/)
  await capture('coverage-four-receivers')
  await captureAt(page.getByRole('switch'), capture, 'coverage-hints')
  await selectRange(page, 'Last 24 hours')
  await capture('coverage-empty-range')
}

export async function captureEmpty({ app, page, capture }) {
  await openReports({ app, page })
  await capture('empty')
}

export async function captureNoPositions({ app, page, capture }) {
  const firstSeenAt = app.clock.getNowMs() - HOUR_MS
  const writeLogbook = (logbook) => writeFlights(logbook, [{ firstSeenAt }])
  await openReports({ app, page }, { writeLogbook })
  await capture('one-flight')
  await pressButton(page, /Open coverage/)
  await capture('coverage-empty')
}

export async function captureNoHome({ app, page, capture }) {
  const firstSeenAt = app.clock.getNowMs() - HOUR_MS
  const writeLogbook = (logbook) => writeFlights(logbook, [{ firstSeenAt, maxAltFt: 37000 }])
  await openReports({ app, page }, { home: null, writeLogbook })
  await captureAt(page.getByText('Records'), capture, 'no-home')
  await pressButton(page, /^Coverage/)
  await capture('coverage-no-home')
}

export async function captureQueryError({ app, page, capture }) {
  await openReports({ app, page })
  await page.getByText('Nothing to report yet').waitFor()
  await app.queryDatabase('logbook.sqlite', 'DROP TABLE dayRecord')
  await selectRange(page, 'All time')
  await capture('error')
}
