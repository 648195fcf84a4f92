import Papa from 'papaparse'

import { exportCsvText, setUpLogbook, writeFlights } from '../../../dev/testing/logbookFixtures'
import { exportLogbookCsv } from '..'

const context = setUpLogbook()

async function exportRow(overrides, options) {
  await writeFlights(context.logbook, [overrides])
  const text = await exportCsvText(context.logbook, options)
  return Papa.parse(text, { header: true }).data[0]
}

const writeManyFlights = () =>
  writeFlights(
    context.logbook,
    Array.from({ length: 1250 }, () => ({}))
  )

function startExport(fileOverrides, options) {
  const file = { append: jest.fn(), discard: jest.fn(), ...fileOverrides }
  const result = exportLogbookCsv({
    logbook: context.logbook,
    file,
    units: 'metric',
    receiverNames: {},
    ...options
  })
  return { file, result }
}

test('writes a byte order mark, a header with units and a row with ISO times', async () => {
  await writeFlights(context.logbook, [
    { callsign: 'AMX646', operator: 'Aeroméxico, "S.A."', maxAltFt: 16_000, minDistNm: 1.234 }
  ])
  expect((await exportCsvText(context.logbook)).split('\r\n')).toEqual([
    '\ufeffFirst seen (UTC),Last seen (UTC),ICAO hex,Callsign,Registration,Type,Operator,Military,' +
      'Origin,Destination,Max altitude (ft),Min altitude (ft),Min distance (nm),Max distance (nm),' +
      'Max speed (kt),Receivers,Sightings,Demo',
    '2027-01-11T11:00:00.000Z,2027-01-11T11:10:00.000Z,485f82,AMX646,,,"Aeroméxico, ""S.A.""",false,' +
      ',,16000,,1.23,,,Rooftop,,false',
    ''
  ])
})

test('converts to metric units', async () => {
  expect(
    await exportRow({ maxAltFt: 10_000, minDistNm: 10, maxGsKt: 100 }, { units: 'metric' })
  ).toMatchObject({
    'Max altitude (m)': '3048',
    'Min distance (km)': '18.52',
    'Max speed (km/h)': '185.2'
  })
})

test.each(['=1+1', '+1', '-1', '@A1', '=1\n+1', '4840e6', '006012'])(
  '%j stays text',
  async (callsign) => {
    expect((await exportRow({ callsign })).Callsign).toBe(`'${callsign}`)
  }
)

test('a negative altitude stays a number', async () => {
  expect((await exportRow({ minAltFt: -75 }))['Min altitude (ft)']).toBe('-75')
})

test('labels a removed receiver', async () => {
  expect((await exportRow({ receiverIds: ['rooftop', 'attic'] })).Receivers).toBe(
    'Rooftop; removed receiver'
  )
})

test('reports progress after each page', async () => {
  await writeManyFlights()
  const onProgress = jest.fn()
  expect(await startExport({}, { onProgress }).result).toEqual({ kind: 'ok', flightCount: 1250 })
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]])
})

test('cancelling stops the export and discards the file', async () => {
  await writeManyFlights()
  const controller = new AbortController()
  const { file, result } = startExport(
    {},
    { signal: controller.signal, onProgress: () => controller.abort() }
  )
  expect(await result).toEqual({ kind: 'cancelled' })
  expect(file.append).toHaveBeenCalledTimes(2)
  expect(file.discard).toHaveBeenCalledTimes(1)
})

test('a failed append discards the file', async () => {
  const { file, result } = startExport({ append: () => Promise.reject(new Error('ENOSPC')) })
  await expect(result).rejects.toThrow('ENOSPC')
  expect(file.discard).toHaveBeenCalledTimes(1)
})
