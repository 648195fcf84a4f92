// Each notation captures the integer part and the fraction. Digits may be grouped in threes.
const NOTATIONS = [
  /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/
]

/**
 * Every number that `text` can denote, with a decimal point or a decimal comma, in ascending order
 * of magnitude. Text such as `1,500` has two interpretations, and text that is no number has none.
 */
export function parseTypedNumber(text) {
  const [, sign, digits] = text
    .replace(/\s+/g, ' ')
    .trim()
    .match(/^([+\-−–]?) ?(.*)$/)
  if (!/\d/.test(digits)) return []

  const magnitudes = NOTATIONS.map((notation) => digits.match(notation))
    .filter(Boolean)
    .map(([, integer, fraction = '']) => Number(`${integer.replace(/\D/g, '')}.${fraction}`))
  const isNegative = sign !== '' && sign !== '+'
  return [...new Set(magnitudes)]
    .sort((first, second) => first - second)
    .map((magnitude) => (isNegative ? 0 - magnitude : magnitude))
}
