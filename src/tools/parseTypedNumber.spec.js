import { parseTypedNumber } from './parseTypedNumber'

test.each([
  ['an integer', '2000', 2000],
  ['a decimal point', '2.5', 2.5],
  ['a decimal comma', '2,5', 2.5],
  ['surrounding spaces', '  2,5\u00a0', 2.5],
  ['a leading separator', ',5', 0.5],
  ['a trailing separator', '5.', 5],
  ['three decimals after a zero', '0,125', 0.125],
  ['three decimals after four digits', '1234.567', 1234.567],
  ['grouping with a space', '12 500', 12500],
  ['grouping with a narrow no-break space', '12\u202f500', 12500],
  ['grouping with an apostrophe', '12’500', 12500],
  ['comma grouping with a decimal point', '1,500.5', 1500.5],
  ['point grouping with a decimal comma', '1.500,5', 1500.5],
  ['repeated grouping', '1,500,000', 1500000],
  ['a hyphen as minus sign', '-4,76', -4.76],
  ['a typographic minus sign', '−4.76', -4.76],
  ['a negative zero', '-0', 0]
])('reads %s', (description, text, expectedValue) => {
  expect(parseTypedNumber(text)).toEqual([expectedValue])
})

test.each(['1,500', '1.500'])('%s has a decimal and a grouped interpretation', (text) => {
  expect(parseTypedNumber(text)).toEqual([1.5, 1500])
})

test.each(['', '-', ',', '2 5', '1,2,3', '1.2.3', '12,34.5', '5 nm', '1e3', '0x10', 'Infinity'])(
  '"%s" is not a number',
  (text) => {
    expect(parseTypedNumber(text)).toEqual([])
  }
)
