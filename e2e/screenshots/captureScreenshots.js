import { readdirSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { chromium } from '@playwright/test'

import { BROWSER_CONTEXT_OPTIONS, getLaunchOptions } from '../support/browserOptions'
import { createAppDriver } from '../support/createAppDriver'
import { servePreview } from '../support/servePreview'

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios')
const ANIMATION_DURATION_MS = 700
const STOPPED_RECEIVER_STATUS = '502 (Bad Gateway)'
const DEVICE_STATES = {
  small: { size: 'small' },
  phone: { size: 'phone' },
  landscape: { size: 'landscape' },
  tablet: { size: 'tablet' },
  folded: { size: 'foldable', posture: 'tabletop' }
}

function parseOptions() {
  const { values } = parseArgs({
    options: {
      scenario: { type: 'string', multiple: true, default: [''] },
      size: { type: 'string', multiple: true, default: Object.keys(DEVICE_STATES) },
      'font-scale': { type: 'string', default: '1' },
      'output-directory': { type: 'string', default: 'screenshots' }
    }
  })
  const unknownSize = values.size.find((size) => !(size in DEVICE_STATES))
  if (unknownSize) {
    throw new Error(`--size must be one of ${Object.keys(DEVICE_STATES)}: ${unknownSize}`)
  }
  const fontScale = Number(values['font-scale'])
  if (!(fontScale > 0)) throw new Error(`--font-scale must be above 0: ${values['font-scale']}`)
  return {
    prefixes: values.scenario,
    sizes: values.size,
    fontScale,
    outputDirectory: values['output-directory']
  }
}

/** The export `captureThreeYears` of reports.js is the scenario `reports/threeYears`. */
function getScenarioName(group, exportName) {
  return `${group}/${exportName.replace(/^capture(.)/, (match, initial) => initial.toLowerCase())}`
}

function loadScenarios(prefixes) {
  const scenarios = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.parse(fileName).name)
    .filter((group) => prefixes.some((prefix) => group.startsWith(prefix.split('/')[0])))
    .flatMap((group) =>
      Object.entries(require(path.join(SCENARIO_DIRECTORY, group))).map(([exportName, run]) => ({
        group,
        name: getScenarioName(group, exportName),
        run
      }))
    )
    .filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)))
  if (scenarios.length === 0) throw new Error(`No scenario name starts with ${prefixes}`)
  return scenarios
}

async function runScenario({ browser, baseURL, scenario, size, fontScale, outputDirectory }) {
  // A click on a tab that is still sliding in would scroll the pager and shift the image.
  const pageOptions = { baseURL, deviceScaleFactor: 2, reducedMotion: 'reduce' }
  const page = await browser.newPage({ ...BROWSER_CONTEXT_OPTIONS, ...pageOptions })
  const app = createAppDriver(page, { ...DEVICE_STATES[size], fontScale })
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().includes(STOPPED_RECEIVER_STATUS)) {
      console.error(message.text())
    }
  })

  async function capture(imageName) {
    const suffix = fontScale === 1 ? size : `${size}-font${fontScale}`
    const imagePath = path.join(outputDirectory, `${scenario.group}-${imageName}-${suffix}.png`)
    await Promise.all(page.frames().map((frame) => frame.waitForLoadState()))
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    await page.screenshot({ path: imagePath })
    console.log(imagePath)
  }

  try {
    await scenario.run({ app, page, capture, size })
    if (app.pageErrors.length > 0) throw new Error('Uncaught error in the page')
  } catch (error) {
    process.exitCode = 1
    console.error(`${scenario.name} failed at size ${size}: ${error.message}`, ...app.pageErrors)
    await capture('FAILED')
  } finally {
    await page.close()
    await app.close()
  }
}

async function captureScreenshots() {
  const { prefixes, sizes, ...options } = parseOptions()
  const scenarios = loadScenarios(prefixes)
  const browser = await chromium.launch(getLaunchOptions())
  const preview = await servePreview()
  try {
    for (const scenario of scenarios) {
      for (const size of sizes) {
        await runScenario({ ...options, browser, baseURL: preview.url, scenario, size })
      }
    }
  } finally {
    await browser.close()
    await preview.close()
  }
}

captureScreenshots().catch((error) => {
  console.error(error.message)
  process.exit(1)
})
