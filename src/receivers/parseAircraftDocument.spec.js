import fc from 'fast-check'

import { buildRow } from '../../dev/testing/trafficFixtures'
import { isRepeatedDocument, parseAircraftDocument } from './parseAircraftDocument'

const parseJson = (json) => parseAircraftDocument(JSON.stringify(json))

describe('parseAircraftDocument', () => {
  it('reads the clock, the message counter and the rows', () => {
    expect(parseJson({ now: 12.5, messages: 99, aircraft: [buildRow()] })).toMatchObject({
      kind: 'ok',
      now: 12.5,
      messageCount: 99,
      reports: [{ hex: '4840d6' }]
    })
  })

  it('accepts a bare array', () => {
    expect(parseJson([buildRow()])).toMatchObject({ now: null, reports: [{ hex: '4840d6' }] })
  })

  it.each([[{ aircraft: [] }], [[]]])('accepts %j as no aircraft', (json) => {
    expect(parseJson(json)).toEqual({ kind: 'ok', now: null, messageCount: null, reports: [] })
  })

  it('skips invalid rows and keeps the others', () => {
    const aircraft = [null, 7, 'text', [], {}, { hex: 'nothex' }, buildRow()]
    expect(parseJson({ aircraft }).reports).toHaveLength(1)
  })

  it.each([
    ['\n<!DOCTYPE html><title>404</title>', 'html'],
    ['{"now":1,"aircraft":[{"hex":"48', 'invalidJson'],
    ['', 'invalidJson'],
    ['null', 'noAircraftList'],
    ['{"version":"9.0"}', 'noAircraftList'],
    ['{"aircraft":{}}', 'noAircraftList'],
    ['[{"name":"printer"}]', 'noAircraftList']
  ])('classifies %j as %s', (text, kind) => {
    expect(parseAircraftDocument(text)).toEqual({ kind })
  })

  it('refuses a text over 10 MB without parsing it', () => {
    expect(parseAircraftDocument('['.repeat(10_000_001))).toEqual({
      kind: 'tooLarge',
      limitBytes: 10_000_000
    })
  })

  it('refuses more than 20,000 aircraft', () => {
    expect(parseJson({ aircraft: Array(20_001).fill({}) })).toEqual({
      kind: 'tooManyAircraft',
      limitCount: 20_000
    })
  })

  it('accepts exactly 20,000 aircraft', () => {
    expect(parseJson({ aircraft: Array(20_000).fill({}) }).kind).toBe('ok')
  })

  it('returns a result for any text', () => {
    const validText = JSON.stringify({ now: 1, aircraft: [buildRow()] })
    const truncatedText = fc.nat(validText.length).map((length) => validText.slice(0, length))
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), truncatedText), (text) => {
        expect(parseAircraftDocument(text).kind).toMatch(/^(ok|html|invalidJson|noAircraftList)$/)
      }),
      { seed: 1, numRuns: 500 }
    )
  })
})

describe('isRepeatedDocument', () => {
  const buildDocument = (now, messageCount) => ({ now, messageCount })

  it.each([
    ['the same clock and counter', buildDocument(1, 5), buildDocument(1, 5), true],
    ['the same clock with new messages', buildDocument(1, 5), buildDocument(1, 6), false],
    ['a new clock without new messages', buildDocument(1, 5), buildDocument(2, 5), false],
    ['documents without a counter', buildDocument(1, null), buildDocument(1, null), false],
    ['the first document', null, buildDocument(1, 5), false]
  ])('classifies %s', (_, previous, next, expected) => {
    expect(isRepeatedDocument(previous, next)).toBe(expected)
  })
})
