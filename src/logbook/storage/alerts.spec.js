import { buildAlert } from '../../../dev/testing/alertFixtures'
import { setUpLogbook, writeFlights } from '../../../dev/testing/logbookFixtures'

const context = setUpLogbook()

const buildRunningAlert = (overrides) => buildAlert({ at: 1000, cooldownUntil: 2000, ...overrides })

const buildLaterAlerts = (length) =>
  Array.from({ length }, () => buildRunningAlert({ hex: 'a3ef7e', at: 5000, cooldownUntil: 5000 }))

test('recent alerts are newest first, with their details', async () => {
  await context.logbook.write({
    alerts: [buildRunningAlert({ altFt: 3200 }), buildRunningAlert({ altFt: 900 })]
  })
  expect(await context.logbook.listRecentAlerts()).toMatchObject([{ altFt: 900 }, { altFt: 3200 }])
})

test('an alert remains after its flight is deleted', async () => {
  const [flight] = await writeFlights(context.logbook, [{}])
  await context.logbook.write({ alerts: [buildRunningAlert({ flightId: flight.id })] })
  await context.logbook.deleteFlight(flight.id)
  expect(await context.logbook.listRecentAlerts()).toMatchObject([{ flightId: null }])
})

test('only running cooldowns load', async () => {
  await context.logbook.write({
    alerts: [buildRunningAlert(), buildRunningAlert({ hex: '485f82', cooldownUntil: 9000 })]
  })
  expect(await context.logbook.loadCooldowns(2000)).toEqual([
    { ruleId: 'military', hex: '485f82', cooldownUntil: 9000 }
  ])
})

test('the latest 200 alerts are kept', async () => {
  await context.logbook.write({ alerts: buildLaterAlerts(250) })
  expect(await context.logbook.listRecentAlerts({ limit: 1000 })).toHaveLength(200)
})

test('a running cooldown survives any number of later alerts', async () => {
  await context.logbook.write({ alerts: [buildRunningAlert({ cooldownUntil: 9000 })] })
  await context.logbook.write({ alerts: buildLaterAlerts(250) })
  expect(await context.logbook.loadCooldowns(6000)).toMatchObject([{ hex: 'ae1460' }])
})
