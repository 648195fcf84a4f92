import { findSearchMatch } from './findSearchMatch'

it.each([
  ['N520RR', 'n52', 'N52'],
  ['PH-BKO', 'phbk', 'PH-BK'],
  ['PH-BKO', 'ph', 'PH'],
  ['PH-BKO', 'bk', 'BK'],
  ['PH-BKO', 'ph bko', 'PH-BKO'],
  ['Alaska Airlines', 'b738 air', 'Air'],
  ['Aeroméxico', 'aerome', 'Aeromé'],
  ['N520RR', '520', null],
  ['N520RR', '.*', null],
  ['N520RR', '-', null],
  [null, 'n52', null]
])('in %j, the search %j matches %j', (value, searchText, expectedText) => {
  const match = findSearchMatch(value, searchText)
  expect(match && value.slice(match.start, match.end)).toBe(expectedText)
})
