const FIRST_ADDRESS = 0xa00001
const LAST_ADDRESS = 0xadf7c7

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ'
const LAST_CHARACTERS = ['', ...LETTERS, ...'0123456789']

// No suffix, or one letter and an optional second letter.
const SUFFIX_COUNT = 1 + LETTERS.length * (1 + LETTERS.length)

// Number of registrations that share their first one, two, three and four digits.
const BLOCK_SIZES = [101711, 10111, 951, LAST_CHARACTERS.length]

function getLetterSuffix(suffixIndex) {
  if (suffixIndex === 0) return ''
  const firstLetter = LETTERS[Math.floor((suffixIndex - 1) / (LETTERS.length + 1))]
  return firstLetter + LAST_CHARACTERS[(suffixIndex - 1) % (LETTERS.length + 1)]
}

/**
 * The N-number of a 24-bit `address`, or null outside the US civil range. The FAA assigns addresses
 * in the order N1, N1A, N1AA, ..., N1ZZ, N10, N10A, ..., N99999.
 */
export function getUsRegistration(address) {
  if (!(address >= FIRST_ADDRESS && address <= LAST_ADDRESS)) return null

  const [firstBlockSize, ...laterBlockSizes] = BLOCK_SIZES
  let registration = `N${Math.floor((address - FIRST_ADDRESS) / firstBlockSize) + 1}`
  let offset = (address - FIRST_ADDRESS) % firstBlockSize
  for (const blockSize of laterBlockSizes) {
    if (offset < SUFFIX_COUNT) return registration + getLetterSuffix(offset)
    registration += Math.floor((offset - SUFFIX_COUNT) / blockSize)
    offset = (offset - SUFFIX_COUNT) % blockSize
  }
  return registration + LAST_CHARACTERS[offset]
}
