import { getNextSort, sortAircraft } from './sortAircraft'

function buildAircraft(hex, fields) {
  return {
    hex,
    callsign: null,
    registration: null,
    typeCode: null,
    altFt: null,
    isOnGround: false,
    gsKt: null,
    distanceNm: null,
    isEmergency: false,
    ...fields
  }
}

function listSortedHexes(aircraftList, column, isDescending = false) {
  return sortAircraft(aircraftList, { column, isDescending }).map(({ hex }) => hex)
}

describe('sortAircraft', () => {
  it.each([
    ['callsign', { callsign: 'KLM1' }, { callsign: 'AAL9' }],
    ['registration', { registration: 'PH-BKO' }, { registration: 'N35260' }],
    ['typeCode', { typeCode: 'B738' }, { typeCode: 'A320' }],
    ['altitude', { altFt: 10000 }, { altFt: 9000 }],
    ['speed', { gsKt: 400 }, { gsKt: 90 }],
    ['distance', { distanceNm: 12 }, { distanceNm: 3 }]
  ])('sorts by %s', (column, larger, smaller) => {
    const aircraftList = [buildAircraft('a', larger), buildAircraft('b', smaller)]

    expect(listSortedHexes(aircraftList, column)).toEqual(['b', 'a'])
  })

  it('puts a missing value last when descending', () => {
    const aircraftList = [
      buildAircraft('a'),
      buildAircraft('b', { gsKt: 90 }),
      buildAircraft('c', { gsKt: 400 })
    ]

    expect(listSortedHexes(aircraftList, 'speed', true)).toEqual(['c', 'b', 'a'])
  })

  it('puts the ground below a negative altitude', () => {
    const aircraftList = [
      buildAircraft('a', { altFt: -200 }),
      buildAircraft('b', { isOnGround: true })
    ]

    expect(listSortedHexes(aircraftList, 'altitude')).toEqual(['b', 'a'])
  })

  it('pins an emergency to the top', () => {
    const aircraftList = [
      buildAircraft('a', { distanceNm: 1 }),
      buildAircraft('b', { distanceNm: 90, isEmergency: true })
    ]

    expect(listSortedHexes(aircraftList, 'distance')).toEqual(['b', 'a'])
  })
})

describe('getNextSort', () => {
  it('reverses the current column', () => {
    expect(getNextSort({ column: 'distance', isDescending: false }, 'distance')).toEqual({
      column: 'distance',
      isDescending: true
    })
  })

  it('starts altitude with the highest aircraft', () => {
    expect(getNextSort({ column: 'distance', isDescending: false }, 'altitude')).toEqual({
      column: 'altitude',
      isDescending: true
    })
  })
})
