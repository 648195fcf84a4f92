import { readFileSync } from 'node:fs'

import { fireEvent, screen } from '@testing-library/react-native'

import { renderSettingsScreen } from '../../../dev/testing/renderSettingsScreen'
import {
  enterText,
  pressButtons,
  pressByRole,
  readStoredSlice,
  waitForProgressEnd
} from '../../../dev/testing/screenActions'
import { SECOND_MS } from '../../tools/time'

const readSettings = (app) => readStoredSlice(app, 'settings')

describe('units and thresholds', () => {
  test('metric units convert the thresholds', async () => {
    const app = await renderSettingsScreen()

    await pressByRole(app, 'radio', /^Metres/)

    expect(screen.getByText('At or below 610 m, within 9.26 km')).toBeOnTheScreen()
  })

  test('editing one threshold in metric units leaves the other as it was', async () => {
    const app = await renderSettingsScreen({ units: 'metric' })

    await pressButtons(app, /^Low pass/)
    await enterText(app, 'Distance from Home', '3,704')
    await pressButtons(app, 'Save')

    expect(await readSettings(app)).toMatchObject({ lowPassFt: 2000, lowPassNm: 2 })
  })

  test('an invalid threshold gets a message', async () => {
    const app = await renderSettingsScreen()

    await pressButtons(app, /^Closest approach/)
    await enterText(app, 'Distance from Home', '0')
    await pressButtons(app, 'Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0.05 to 500.')
  })
})

describe('retention', () => {
  async function chooseRetention(label, options) {
    const app = await renderSettingsScreen({ flightAgesDays: [1, 40, 50], ...options })
    await pressButtons(app, /^Keep flights/)
    await pressByRole(app, 'radio', label)
    return app
  }

  test('shortening says how many flights will be deleted', async () => {
    await chooseRetention('30 days')

    expect(screen.getByText(/^2 older flights will be deleted/)).toBeOnTheScreen()
  })

  test('in demo mode the count is that of the real logbook', async () => {
    await chooseRetention('30 days', { demo: true })

    expect(screen.getByText(/^2 older flights will be deleted/)).toBeOnTheScreen()
  })

  test('confirming deletes the older flights', async () => {
    const app = await chooseRetention('30 days')

    await pressButtons(app, 'Delete flights')
    await app.advanceClock(3 * SECOND_MS)

    expect(screen.getByText(/^1 flight · /)).toBeOnTheScreen()
  })

  test('cancelling keeps the limit', async () => {
    const app = await chooseRetention('30 days')

    await pressButtons(app, 'Cancel')

    expect((await readSettings(app)).retentionDays).toBeNull()
  })

  test('lengthening needs no confirmation', async () => {
    const app = await chooseRetention('1 year', { retentionDays: 90 })

    expect((await readSettings(app)).retentionDays).toBe(365)
  })
})

describe('CSV export', () => {
  test('shares a header and one line per flight', async () => {
    const app = await renderSettingsScreen({ flightAgesDays: [1, 2] })

    await pressButtons(app, /^Export as CSV/)
    await waitForProgressEnd()

    expect(readFileSync(app.sharedFiles[0].path, 'utf8').trim().split('\r\n')).toHaveLength(3)
  })

  test('starts one export after a double press', async () => {
    const app = await renderSettingsScreen({ flightAgesDays: [1] })
    const createTextFile = jest.spyOn(app.platform.files, 'createTextFile')
    const exportRow = screen.getByRole('button', { name: /^Export as CSV/ })
    fireEvent.press(exportRow)
    fireEvent.press(exportRow)
    await app.advanceClock(1)
    await waitForProgressEnd()
    expect(createTextFile).toHaveBeenCalledTimes(1)
  })

  test('shares nothing after Cancel', async () => {
    const app = await renderSettingsScreen({ flightAgesDays: [1] })
    const file = {
      append: () => new Promise((resolve) => app.clock.setTimeout(resolve, SECOND_MS)),
      share: jest.fn(),
      discard: jest.fn()
    }
    jest.spyOn(app.platform.files, 'createTextFile').mockResolvedValue(file)

    await pressButtons(app, /^Export as CSV/, 'Cancel')
    await app.advanceClock(5 * SECOND_MS)

    expect(file.discard).toHaveBeenCalled()
    expect(file.share).not.toHaveBeenCalled()
  })

  test('says when the file cannot be written', async () => {
    const app = await renderSettingsScreen({ flightAgesDays: [1] })
    jest.spyOn(app.platform.files, 'createTextFile').mockRejectedValue(new Error('ENOSPC'))

    await pressButtons(app, /^Export as CSV/)

    expect(screen.getByText(/^The export failed/)).toBeOnTheScreen()
  })

  test('says when the logbook is empty', async () => {
    const app = await renderSettingsScreen()

    await pressButtons(app, /^Export as CSV/)

    expect(screen.getByText('There are no flights to export yet.')).toBeOnTheScreen()
  })
})

test.each([
  ['Keep', true],
  ['Delete', false]
])('after leaving demo mode with "%s", the demo logbook exists: %s', async (answer, exists) => {
  const app = await renderSettingsScreen({ demo: true })

  await pressByRole(app, 'switch', /^Demo mode/)
  await pressButtons(app, answer)
  await app.advanceClock(SECOND_MS)

  expect(await app.platform.database.exists('demo-logbook.sqlite')).toBe(exists)
})

test('the switch keeps the screen awake', async () => {
  const app = await renderSettingsScreen()

  await pressByRole(app, 'switch', /^Keep screen awake/)

  expect(app.getDevice().isKeptAwake).toBe(true)
})

test('About credits a data source with its licence', async () => {
  const app = await renderSettingsScreen()

  await pressButtons(app, /^About/)

  expect(screen.getByText('Town names · CC BY 4.0')).toBeOnTheScreen()
})
