import { buildState } from '../../dev/testing/storedState'

const RECORD_COUNT_SQL = `
  SELECT (SELECT COUNT(*) FROM flight) + (SELECT COUNT(*) FROM sighting)
    + (SELECT COUNT(*) FROM airframe) AS recordCount`

/** Opens the app with one mock receiver per list in `aircraftLists`, and resolves to them. */
export async function openWithReceivers(app, aircraftLists, { device, ...receiverOptions } = {}) {
  const receivers = []
  for (const aircraft of aircraftLists) {
    receivers.push(await app.startReceiver({ aircraft, ...receiverOptions }))
  }
  await app.open({ state: buildState({ receivers }), device })
  return receivers
}

/** The number of flights, sightings and airframes in `fileName`, or null without that file. */
export async function countRecords(app, fileName) {
  const rows = await app.queryDatabase(fileName, RECORD_COUNT_SQL)
  return rows && rows[0].recordCount
}
