import { startMockReceiver } from '../../dev/mockReceiver/startMockReceiver'
import { DEVICE_SIZES } from '../../dev/preview/device/deviceSizes'
import { splitDuration } from '../../dev/testing/splitDuration'
import { createReceiverRecord, createStoredItems } from '../../dev/testing/storedState'
import { systemClock } from '../../src/tools/systemClock'
import { createLogbookFiles } from './createLogbookFiles'

const IDLE_TIMEOUT_MS = 5000
// A delayed receiver's request is expected to stay pending across a step of the clock.
const DELAYED_IDLE_TIMEOUT_MS = 300

/** Runs in the page. A step during a request would expire that request's timeout. */
async function stepPageClock({ advanceClock, waitUntilIdle }, { offsetMs, timeoutMs }) {
  await waitUntilIdle(timeoutMs)
  await advanceClock(offsetMs)
  await waitUntilIdle(timeoutMs)
}

/**
 * Opens the preview's app page in the Playwright `page` and controls its simulated device. The app
 * reaches only the mock receivers that `startReceiver` started.
 */
export function createAppDriver(page, defaultDeviceState = {}) {
  const mockReceivers = []
  const addressMap = {}
  const pageErrors = []
  let clockOffsetMs = 0
  let previewHandle = null

  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message))

  const clock = { ...systemClock, getNowMs: () => Date.now() + clockOffsetMs }
  const evaluate = (pageFunction, argument) => previewHandle.evaluate(pageFunction, argument)

  async function connectToPage() {
    if (!(await page.evaluate(() => 'previewPromise' in window))) {
      throw new Error(`The app page did not start. Page errors: ${pageErrors.join('\n')}`)
    }
    previewHandle = await page.evaluateHandle(() => window.previewPromise)
  }

  async function setDevice(changes) {
    await evaluate(({ device }, changes) => device.update(changes), changes)
    if (!changes.size) return
    const { width, height } = DEVICE_SIZES[changes.size]
    await page.setViewportSize({ width, height })
  }

  async function seedDatabases(filesByName) {
    for (const [fileName, bytes] of Object.entries(filesByName)) {
      await evaluate(
        ({ writeFile }, [name, base64]) =>
          writeFile(
            name,
            Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
          ),
        [fileName, bytes.toString('base64')]
      )
    }
  }

  async function advanceClock(durationMs, stepMs) {
    const hasDelayedReceiver = mockReceivers.some((mock) => mock.getBehavior().delayMs > 0)
    const timeoutMs = hasDelayedReceiver ? DELAYED_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS
    for (const offsetMs of splitDuration(durationMs, stepMs)) {
      clockOffsetMs += offsetMs
      await evaluate(stepPageClock, { offsetMs, timeoutMs })
    }
  }

  return {
    page,
    pageErrors,
    clock,
    setDevice,
    getDevice: () => evaluate(({ device }) => device.getState()),
    listRequestedUrls: () => evaluate(({ requestedUrls }) => [...requestedUrls]),
    pressNotification: (id) => evaluate(({ device }, id) => device.pressNotification(id), id),

    /** Starts a mock receiver on an ephemeral port. The app sees it at `host` and `port`. */
    async startReceiver({ name, host, port, ...options } = {}) {
      const receiverIndex = mockReceivers.length
      const mock = await startMockReceiver({ clock, receiverIndex, ...options })
      const record = createReceiverRecord(receiverIndex, {
        name,
        host: host ?? mock.host,
        port: port ?? mock.port
      })
      mockReceivers.push(mock)
      addressMap[`${record.host}:${record.port}`] = `${mock.host}:${mock.port}`
      if (previewHandle) await setDevice({ addressMap })
      return { ...mock, ...record, record }
    },

    /**
     * Launches the app. `state` holds stored slices, and without it the install is fresh.
     * `writeLogbook(logbook)` fills the logbook, and `files` maps database file names to Buffers.
     */
    async open({ state, device, writeLogbook, files } = {}) {
      await page.goto('/app.html?deferLaunch')
      await connectToPage()
      await setDevice({ size: 'phone', ...defaultDeviceState, ...device, addressMap })
      await page.evaluate((items) => Object.assign(localStorage, items), createStoredItems(state))
      await seedDatabases({
        ...(writeLogbook && (await createLogbookFiles(clock, writeLogbook))),
        ...files
      })
      await evaluate((preview) => preview.launchApp())
    },

    /** Ends the app without warning, as a killed process does, and launches it again. */
    async restart() {
      await page.reload()
      await connectToPage()
    },

    /** Moves the clocks of the app and the mock receivers ahead, with a poll after each step. */
    advanceClock,

    /** Resolves to the rows of `sql`, or to null when the database file does not exist. */
    queryDatabase: (fileName, sql) =>
      evaluate(
        async ({ platform: { database } }, [fileName, sql]) => {
          if (!(await database.exists(fileName))) return null
          const connection = await database.open(fileName)
          return connection.query(sql).finally(connection.close)
        },
        [fileName, sql]
      ),

    close: () => Promise.all(mockReceivers.map((mock) => mock.close()))
  }
}
