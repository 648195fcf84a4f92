import { setUpReference } from '../../dev/testing/referenceFixtures'
import { openReference } from './openReference'

async function lookUpAirframe(reference, hex) {
  return (await reference.lookUpAirframes([hex])).get(hex)
}

function buildAirframe(overrides) {
  return { registration: null, typeCode: null, operator: null, military: false, ...overrides }
}

describe('the offline stage', () => {
  const context = setUpReference()

  it.each([
    [
      'a listed airframe',
      '4840d6',
      { registration: 'PH-KZD', typeCode: 'F70', operator: 'KLM Cityhopper' }
    ],
    ['an unlisted US address', 'a00001', { registration: 'N1' }],
    ['an address in a military range', '43c123', { military: true }],
    ['an airliner that published military ranges contain', 'e80600', {}],
    ['a temporary address', '~a3ef7e', {}]
  ])('looks up %s', async (_, hex, expected) => {
    expect(await lookUpAirframe(context.reference, hex)).toEqual(buildAirframe(expected))
  })

  it('looks up more addresses than SQLite has parameters', async () => {
    const hexes = Array.from({ length: 40000 }, (_, index) => (0x480000 + index).toString(16))
    expect((await context.reference.lookUpAirframes(hexes)).size).toBe(40000)
  })

  it.each([
    ['485f82', 'Netherlands'],
    ['789123', 'Hong Kong'],
    ['780123', 'China'],
    ['000001', null],
    ['~485f82', null]
  ])('gives %s the country %s', (hex, expected) => {
    expect(context.reference.getCountry(hex)).toBe(expected)
  })

  it.each([
    ['SWA1234', 'Southwest Airlines'],
    ['KLM12A', 'KLM'],
    ['KLMAB', null],
    ['N35260', null],
    [null, null]
  ])('gives callsign %s the airline %s', (callsign, expected) => {
    expect(context.reference.getAirlineName(callsign)).toBe(expected)
  })

  it.each([
    ['B738', 'Boeing 737-800', '737-800'],
    ['C17', 'Boeing C-17 Globemaster III', 'C-17'],
    ['constructor', null, null]
  ])('names type %s', (typeCode, ...expected) => {
    const { getTypeName, getTypeShortName } = context.reference
    expect([getTypeName(typeCode), getTypeShortName(typeCode)]).toEqual(expected)
  })

  it.each([
    ['A388', 'A1', 'fourEngineHeavy'],
    [null, 'A7', 'helicopter'],
    ['XXXX', 'C2', 'groundVehicle'],
    [null, null, 'unknown']
  ])('draws type %s with category %s as %s', (typeCode, category, expected) => {
    expect(context.reference.getSilhouette(typeCode, category)).toBe(expected)
  })

  it('finds the nearest airport with its elevation', async () => {
    const airport = await context.reference.findNearestAirport({ lat: 39.85, lon: -104.67 })
    expect(airport).toMatchObject({ ident: 'KDEN', code: 'DEN', elevationFt: 5431 })
  })

  it('finds an airport across the antimeridian', async () => {
    const airport = await context.reference.findNearestAirport(
      { lat: -17.5, lon: -179.9 },
      { size: 'large' }
    )
    expect(airport.code).toBe('SUV')
  })

  it('returns the runways of an airport', async () => {
    const { runways } = await context.reference.findNearestAirport({ lat: 33.94, lon: -118.41 })
    expect(runways.map(({ name }) => name)).toEqual(['06R/24L', '06L/24R', '07R/25L', '07L/25R'])
  })
})

describe('the full stage', () => {
  const context = setUpReference('full')

  it.each([
    ['adds an airframe', '3c6444', { registration: 'D-AIBD', typeCode: 'A319', military: false }],
    ['replaces an offline airframe', '485f82', { registration: 'PH-NEW', typeCode: 'B789' }],
    ['keeps an offline airframe that it lacks', '4840d6', { registration: 'PH-KZD' }],
    ['reads the military flag', '4ca123', { military: true }],
    ['ignores the second flag', '4ca124', { military: false }],
    ['treats type ZZZZ as unknown', '4ca124', { typeCode: null }]
  ])('%s', async (_, hex, expected) => {
    expect(await lookUpAirframe(context.reference, hex)).toMatchObject(expected)
  })

  it('keeps the display name of a common type', () => {
    expect(context.reference.getTypeName('A20N')).toBe('Airbus A320neo')
  })

  it('derives the silhouette of another type from its description', () => {
    expect(context.reference.getSilhouette('EN28', null)).toBe('helicopter')
  })

  it('prefers trading names to operator names', () => {
    expect(['XAA1', 'XAB1'].map(context.reference.getAirlineName)).toEqual([
      'Only In Operators',
      'Trading Name'
    ])
  })

  it('adds only civil blocks of known countries', () => {
    expect(['400001', '3c6444', '000001'].map(context.reference.getCountry)).toEqual([
      'Bermuda',
      'Germany',
      null
    ])
  })

  it('lists the stops of a callsign with leading zeros in flown order', async () => {
    expect([...(await context.reference.lookUpRoutes(['KLM0012']))]).toEqual([
      [
        'KLM0012',
        [
          { code: 'RTM', city: 'Rotterdam', lat: 51.96, lon: 4.44 },
          { code: 'AMS', city: 'Amsterdam', lat: 52.3, lon: 4.76 },
          { code: 'EHLE', city: 'Lelystad Airport', lat: 52.46, lon: 5.53 }
        ]
      ]
    ])
  })

  it('has no route through an unknown airport or for an unknown callsign', async () => {
    expect((await context.reference.lookUpRoutes(['KLM13', 'KLM99', "');--"])).size).toBe(0)
  })
})

describe('without a connection', () => {
  it('still computes US registrations', async () => {
    const airframe = await lookUpAirframe(await openReference(null), 'a3ef7e')
    expect(airframe).toEqual(buildAirframe({ registration: 'N35260' }))
  })

  it('finds no airport', async () => {
    const reference = await openReference(null)
    expect(await reference.findNearestAirport({ lat: 52, lon: 4 })).toBeNull()
  })
})
