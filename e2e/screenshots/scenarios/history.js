import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { writeHistory } from '../../../dev/testing/historyFixtures'
import { buildState } from '../../../dev/testing/storedState'
import { MINUTE_MS, SECOND_MS } from '../../../src/tools/time'
import { openTab, pressButton } from '../../support/pageActions'

const LONG_FLIGHT = {
  callsign: 'CSN3271X',
  registration: 'B-209X',
  hex: '781a2f',
  typeCode: 'B78X',
  operator: 'China Southern Airlines Cargo and Logistics Company',
  silhouette: 'widebody',
  receiverIds: ['receiver-1', 'old-1', 'old-2'],
  maxAltFt: 41000,
  minAltFt: 3000,
  minDistNm: 1.5,
  maxGsKt: 512,
  hasTrack: true,
  route: {
    origin: { code: 'CAN', city: 'Guangzhou', lat: 23.39, lon: 113.3 },
    destination: { code: 'LAX', city: 'Los Angeles', lat: 33.94, lon: -118.41 }
  }
}
const FLIGHTS = [
  {
    ...LONG_FLIGHT,
    sightings: {
      lowPass: { value: 1400, detail: 1.9 },
      closestApproach: { value: 1.5 },
      rareType: { value: 1 },
      military: {}
    }
  },
  { ...LONG_FLIGHT, ageMin: 1500 },
  {
    ageMin: 30,
    callsign: 'N520RR',
    registration: 'N520RR',
    typeCode: 'M20P',
    silhouette: 'lightSingle',
    maxAltFt: 6500,
    sightings: { emergency: { value: 7700, detail: 2 } }
  },
  ...[40, 41, 42, 43].map((ageMin) => ({
    ageMin,
    registration: `N5${ageMin}SY`,
    typeCode: 'E75L',
    silhouette: 'narrowbody',
    maxAltFt: 24000,
    minAltFt: 9000,
    minDistNm: 112.4,
    sightings: { newAirframe: {} }
  }))
]

const pressFirstButton = (page, name) => page.getByRole('button', { name }).first().click()

function waitForMap(page, name) {
  return page
    .getByRole('img', { name })
    .locator('iframe')
    .contentFrame()
    .getByText('OpenStreetMap')
    .waitFor()
}

export async function captureDemo({ app, page, capture }) {
  await app.open({ state: buildState({ demo: true, home: null }) })
  await app.advanceClock(MINUTE_MS, 10 * SECOND_MS)
  await openTab(page, 'Sightings')
  await capture('demo-sightings')
  await openTab(page, 'Logbook')
  await page.getByRole('heading', { name: 'Today' }).first().waitFor()
  await capture('demo-logbook')
  await page.getByRole('searchbox').fill('N5')
  await capture('demo-search')
  await page
    .getByRole('button', { name: /N5.*M – .*M, .*Closest/ })
    .first()
    .click()
  await waitForMap(page, /^Ground track/)
  await capture('demo-flight')
  await page
    .getByRole('button', { name: /^Play back/ })
    .last()
    .click()
  await waitForMap(page, 'Map of recorded traffic')
  await capture('demo-playback')
}

export async function captureMetric({ app, page, capture }) {
  const roof = await app.startReceiver({
    aircraft: [],
    name: 'Loft antenna behind the chimney, 1090'
  })
  await app.open({
    state: buildState({ receivers: [roof], units: 'metric' }),
    writeLogbook: writeHistory(Date.now(), FLIGHTS)
  })
  await openTab(page, 'Sightings')
  await capture('sightings')
  await pressFirstButton(page, 'new airframes')
  await page.getByRole('button', { name: /^N541SY/ }).scrollIntoViewIfNeeded()
  await capture('sightings-expanded')
  await openTab(page, 'Logbook')
  await capture('logbook')
  await pressFirstButton(page, 'Dates:')
  await capture('dates')
  await pressFirstButton(page, 'Last 7 days')
  await pressFirstButton(page, /^N520RR, /)
  await capture('flight-no-position')
  await pressFirstButton(page, 'Delete flight')
  await capture('delete')
  await pressFirstButton(page, 'Cancel')
  await pressButton(page, 'Back')
  await page.getByRole('searchbox').fill('china s')
  await capture('search-operator')
  await pressFirstButton(page, /^CSN3271X, /)
  await capture('flight')
  await page.getByRole('button', { name: 'Show all in the logbook' }).scrollIntoViewIfNeeded()
  await capture('flight-scrolled')
  await pressFirstButton(page, 'Play back CSN3271X')
  await capture('playback')
  await pressFirstButton(page, 'One hour earlier')
  await capture('playback-gap')
}

export async function captureEmpty({ app, page, capture }) {
  await app.open({ state: buildState({ home: null }) })
  await openTab(page, 'Sightings')
  await capture('empty-sightings')
  await page.getByRole('radio', { name: 'Low pass' }).click()
  await capture('empty-low-pass')
  await openTab(page, 'Logbook')
  await capture('empty-logbook')
  await page.getByRole('searchbox').fill('concorde')
  await capture('no-matches')
}

export async function captureCorruptLogbook({ app, page, capture }) {
  await app.open({ state: buildState(), files: { 'logbook.sqlite': Buffer.alloc(8192, 'x') } })
  await pressFirstButton(page, 'Not now')
  await openTab(page, 'Logbook')
  await capture('corrupt-logbook')
}

export async function captureLiveUpdates({ app, page, capture }) {
  const roof = await app.startReceiver({ aircraft: [] })
  const flights = Array.from({ length: 40 }, (_, index) => ({
    ...FLIGHTS[3],
    ageMin: 20 + index * 90
  }))
  await app.open({
    state: buildState({ receivers: [roof] }),
    writeLogbook: writeHistory(Date.now(), flights)
  })
  await openTab(page, 'Logbook')
  await page
    .getByRole('button', { name: /^N540SY,/ })
    .first()
    .hover()
  await page.mouse.wheel(0, 400)
  roof.setBehavior({ aircraft: THREE_AIRCRAFT })
  await app.advanceClock(15 * SECOND_MS, 5 * SECOND_MS)
  await capture('new-flights')
  await pressFirstButton(page, 'New flights')
  await pressFirstButton(page, /^KLM1234,/)
  await capture('flight-open')
  await pressFirstButton(page, 'Play back KLM1234')
  await page.getByRole('radio', { name: '60 times speed' }).click()
  await capture('playback-end')
  await pressFirstButton(page, 'Open the flight of KLM1234')
  await pressFirstButton(page, 'Delete flight')
  await pressButton(page, 'Delete')
  await page.getByText('Not live').waitFor()
  await pressButton(page, 'Back')
  await capture('flight-missing')
}
