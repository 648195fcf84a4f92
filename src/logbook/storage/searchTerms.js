// The full-text index holds every prefix of every word as a term of its own. A search for a prefix
// of any length is then one exact term lookup. Word terms are lower-case and filter terms start
// with a capital letter, so typed text never matches a filter term.

/** Makes `text` a single FTS5 token that keeps its case and contains no query syntax. */
function escapeTerm(text) {
  return text.replace(/[^a-z0-9]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`)
}

function splitWords(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .split(/\s+/)
    .filter((word) => word !== '')
}

function removeHyphens(word) {
  return word.replace(/-/g, '')
}

function listFilterTerms({ hex, typeCode, operator, receiverIds }) {
  return [
    hex && `H${hex}`,
    typeCode && `T${typeCode}`,
    operator && `O${operator}`,
    ...receiverIds.map((receiverId) => `R${receiverId}`)
  ].filter(Boolean)
}

/** The space-separated index terms of a Flight. */
export function buildIndexTerms(flight) {
  const { callsign, registration, hex, typeCode, operator } = flight
  const terms = new Set(listFilterTerms(flight))
  const words = splitWords([callsign, registration, hex, typeCode, operator].join(' '))
  if (registration) words.push(splitWords(registration).join(''))
  for (const word of words) {
    for (const part of new Set([removeHyphens(word), ...word.split(/[-~/(),.]/)])) {
      for (let length = 1; length <= part.length; length++) terms.add(part.slice(0, length))
    }
  }
  return Array.from(terms, escapeTerm).join(' ')
}

/** Search text without case, accents, spaces and hyphens. */
export function compactSearchText(text) {
  return removeHyphens(splitWords(text).join(''))
}

/** The FTS5 condition for `text`: every word is a prefix, or the words joined are one. */
export function buildTextCondition(text) {
  const words = splitWords(text).map(removeHyphens).filter(Boolean).map(escapeTerm)
  return words.length > 1 ? `((${words.join(' AND ')}) OR ${words.join('')})` : words[0]
}

/** The FTS5 conditions for the exact filters that are set. */
export function buildFilterConditions({ hex, typeCode, operator, receiverId }) {
  const receiverIds = receiverId ? [receiverId] : []
  return listFilterTerms({ hex, typeCode, operator, receiverIds }).map(escapeTerm)
}
