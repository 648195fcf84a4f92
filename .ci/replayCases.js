const LAX_HOME = '33.9425,-118.4081'
const LAX_LOW_PASSES = '76ceed a10bbc a19b18 a20930 a38633 a41e90 ab8fd0 abbd47 adc9b6 c03069'
const NEW_MEXICO_MILITARY_HEXES = ['ae29d9', 'ae5fae', 'ae622b', 'ae622c']
const AIRLINE_CALLSIGN_PATTERN = /^[A-Z]{3}\d/

const createCheck = (name, getActual, expected) => ({ name, getActual, expected })
const findFlight = ({ flights }, hex) => flights.find((flight) => flight.hex === hex)
const listHexes = (records) => records.map(({ hex }) => hex).sort()
const listSightingHexes = ({ sightings }, kind) =>
  listHexes(sightings.filter((sighting) => sighting.kind === kind))

const NO_FAILURE_CHECK = createCheck(
  'no failed document',
  (result) => result.failedDocumentCount,
  0
)
const LOW_PASS_CHECK = createCheck(
  'low passes',
  (result) => listSightingHexes(result, 'lowPass'),
  LAX_LOW_PASSES.split(' ')
)
const MILITARY_CHECK = createCheck(
  'military aircraft',
  (result) => listSightingHexes(result, 'military'),
  NEW_MEXICO_MILITARY_HEXES
)

function createMaxAltitudeCheck(hex, expectedFt) {
  return createCheck(
    `maxAltFt of ${hex}`,
    (result) => findFlight(result, hex)?.maxAltFt,
    expectedFt
  )
}

/** Checks that at least `minPercent` of the flights with a matching callsign have `field`. */
function createShareCheck(field, callsignPattern, minPercent) {
  function getPercent({ flights }) {
    const matches = flights.filter(({ callsign }) => callsignPattern.test(callsign ?? ''))
    const knownCount = matches.filter((flight) => flight[field] !== null).length
    return Math.min(minPercent, Math.round((100 * knownCount) / matches.length))
  }
  return createCheck(`${field} known for at least ${minPercent}%`, getPercent, minPercent)
}

function createRecordingCase(name, addressCount, flightCount, { stage, checks = [] }) {
  const fullLookupChecks = [
    createShareCheck('typeCode', /./, 96),
    createShareCheck('operator', AIRLINE_CALLSIGN_PATTERN, 100)
  ]
  return {
    file: `recordings/${name}.jsonl.gz`,
    stage,
    home: name.startsWith('lax') ? LAX_HOME : null,
    checks: [
      NO_FAILURE_CHECK,
      createCheck('addresses', ({ flights }) => new Set(listHexes(flights)).size, addressCount),
      createCheck('flights', ({ flights }) => flights.length, flightCount),
      createCheck('no emergency', (result) => listSightingHexes(result, 'emergency'), []),
      ...(stage === 'full' ? fullLookupChecks : []),
      ...checks
    ]
  }
}

function createSampleCase(name, aircraftCount, { stage, checks = [] }) {
  const countCheck = createCheck('aircraft', (result) => result.liveAircraft.length, aircraftCount)
  return {
    file: `samples/${name}.json`,
    stage,
    home: null,
    checks: [NO_FAILURE_CHECK, countCheck, ...checks]
  }
}

export const REPLAY_CASES = [
  createRecordingCase('lax-readsb', 170, 172, { stage: 'offline', checks: [LOW_PASS_CHECK] }),
  createRecordingCase('lax-readsb', 170, 172, { stage: 'full', checks: [LOW_PASS_CHECK] }),
  createRecordingCase('lax-dump1090-fa', 141, 142, {
    stage: 'full',
    checks: [LOW_PASS_CHECK, createMaxAltitudeCheck('aa3ae4', 16000)]
  }),
  createRecordingCase('lax-mutability', 171, 173, { stage: 'offline' }),
  createRecordingCase('lax-malcolmrobb', 98, 98, {
    stage: 'offline',
    checks: [
      createCheck(
        'c03069 stays within 100 nm',
        (result) => findFlight(result, 'c03069')?.maxDistNm < 100,
        true
      )
    ]
  }),
  createRecordingCase('detroit-skyaware978', 29, 29, { stage: 'offline' }),
  createRecordingCase('delft-readsb', 353, 353, { stage: 'full' }),
  createRecordingCase('aggregate-readsb', 1687, 1687, {
    stage: 'offline',
    checks: [createMaxAltitudeCheck('4d2241', 3175)]
  }),
  createSampleCase('readsb-db-newmexico-2023-5', 120, {
    stage: 'offline',
    checks: [MILITARY_CHECK]
  }),
  createSampleCase('readsb-db-newmexico-2023-5', 120, { stage: 'full', checks: [MILITARY_CHECK] }),
  createSampleCase('readsb-ultrafeeder-florida-2026', 51, { stage: 'offline' }),
  createSampleCase('mutability-sydney-2018', 19, { stage: 'offline' })
]
