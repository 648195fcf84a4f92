import { THREE_AIRCRAFT } from '../dev/mockReceiver/threeAircraft'
import { expect, test } from './support/fixtures'
import { acceptDisclaimer, openTab, pressButton } from './support/pageActions'

// Discovery scans the subnet that the preview's network stand-in reports.
const SCANNED_HOST_PATTERN = /^127\.0\.0\.\d+$/

async function visitScreen(page, name, visitChildren) {
  await page.getByRole('button', { name }).first().click()
  await visitChildren?.()
  await pressButton(page, 'Back')
}

async function addReceiver(page, { host, port }) {
  await acceptDisclaimer(page)
  await pressButton(page, 'Locate me')
  await pressButton(page, 'Enter address')
  await page.getByRole('textbox', { name: 'Name' }).fill('Rooftop')
  await page.getByRole('textbox', { name: 'Host or IP address' }).fill(`${host}:${port}`)
  await pressButton(page, 'Save')
  await visitScreen(page, 'Find', () => page.getByText('No receivers found').waitFor())
  await pressButton(page, 'Back')
}

async function visitTabs(page) {
  await openTab(page, 'Traffic')
  await pressButton(page, /KLM1234 PH-KZD/)
  await visitScreen(page, 'Open in logbook', () => visitScreen(page, 'Play back'))
  await pressButton(page, 'Close')
  await openTab(page, 'Sightings')
  await openTab(page, 'Logbook')
  await openTab(page, 'Reports')
  await visitScreen(page, 'Open coverage')
}

async function visitSettings(page) {
  await visitScreen(page, 'Alerts', () => visitScreen(page, 'Add alert'))
  await visitScreen(page, 'Settings', async () => {
    for (const name of ['Home location', 'Backup and restore', 'About'])
      await visitScreen(page, name)
    await page.getByRole('switch', { name: 'Demo mode' }).click()
    await page.getByText('DEMO', { exact: true }).waitFor()
  })
}

test('a tour of every screen sends no request to anything but the receivers', async ({
  app,
  page,
  context,
  baseURL
}) => {
  const pageOrigins = new Set()
  context.on('request', (request) => pageOrigins.add(new URL(request.url()).origin))
  const roof = await app.startReceiver({
    host: 'piaware.local',
    port: 8080,
    aircraft: THREE_AIRCRAFT
  })
  await app.open()

  await addReceiver(page, roof)
  await visitTabs(page)
  await visitSettings(page)

  const fetchedHosts = (await app.listRequestedUrls()).map((url) => new URL(url).hostname)
  expect(new Set(fetchedHosts.filter((host) => !SCANNED_HOST_PATTERN.test(host)))).toEqual(
    new Set(['piaware.local'])
  )
  expect(pageOrigins).toEqual(new Set([new URL(baseURL).origin]))
})
