import { parseHome } from './parseHome'

describe('parseHome', () => {
  it.each([
    ['33.9425,-118.4081', { lat: 33.9425, lon: -118.4081, elevationFt: null }],
    ['-33.9, 151.2, 21', { lat: -33.9, lon: 151.2, elevationFt: 21 }]
  ])('parses %j', (text, expected) => {
    expect(parseHome(text)).toEqual(expected)
  })

  it.each([
    ['52.3', 'must be LAT,LON'],
    ['52.3,', 'must be LAT,LON'],
    ['52,31,4,76', 'with decimal points'],
    ['91,4', 'latitude must be from -90 to 90, got 91'],
    ['52,181', 'longitude must be from -180 to 180, got 181']
  ])('rejects %j', (text, message) => {
    expect(() => parseHome(text)).toThrow(message)
  })
})
