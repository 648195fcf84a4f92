import { getCityName, getTradingName, getTypeNames } from './names'

it.each([
  ['Skytraders Pty Ltd', 'Skytraders'],
  ['Aero Taxi, S.A. de C.V.', 'Aero Taxi'],
  ['Flug GmbH & Co. KG', 'Flug'],
  ['Air Service (Charter)', 'Air Service'],
  ['Alaska Airlines', 'Alaska Airlines']
])('getTradingName turns %s into %s', (name, expected) => {
  expect(getTradingName(name)).toBe(expected)
})

it.each([
  ['Paris (Orly, Val-de-Marne)', 'Paris'],
  ['Tampere / Pirkkala', 'Tampere'],
  ['Luton, Bedfordshire', 'Luton']
])('getCityName turns %s into %s', (locality, expected) => {
  expect(getCityName(locality)).toBe(expected)
})

it.each([
  ['PIPER PA-25 Pawnee', 'Piper PA-25 Pawnee', 'PA-25 Pawnee'],
  ['MCDONNELL-DOUGLAS MD-90', 'McDonnell-Douglas MD-90', 'MD-90'],
  ['PZL 104 Wilga', 'PZL 104 Wilga', 'PZL 104 Wilga']
])('getTypeNames turns %s into %s and %s', (description, name, shortName) => {
  expect(getTypeNames(description)).toEqual({ name, shortName })
})
