import { getUsRegistration } from './getUsRegistration'

it.each([
  ['a00001', 'N1'],
  ['a00002', 'N1A'],
  ['a00003', 'N1AA'],
  ['a00259', 'N1ZZ'],
  ['a0025a', 'N10'],
  ['a3ef7e', 'N35260'],
  ['adf7c7', 'N99999'],
  ['a00000', null],
  ['adf7c8', null]
])('maps address %s to %s', (hex, expected) => {
  expect(getUsRegistration(parseInt(hex, 16))).toBe(expected)
})
