import { compactSearchText } from '../../logbook'

const WORD_SEPARATOR = /[\s\-~/(),.]/

/**
 * The first word prefix of `value` that `searchText`, or one of its words, matches: `{ start, end
 * }` or null. Case, accents, spaces and hyphens are ignored, as in the logbook's search.
 */
export function findSearchMatch(value, searchText) {
  if (!value || !searchText) return null
  const terms = [searchText, ...searchText.split(/\s+/)].map(compactSearchText).filter(Boolean)

  for (let start = 0; start < value.length; start++) {
    if (start > 0 && !WORD_SEPARATOR.test(value[start - 1])) continue
    let match = null
    for (let end = start + 1; end <= value.length; end++) {
      const prefix = compactSearchText(value.slice(start, end))
      if (!terms.some((term) => term.startsWith(prefix))) break
      if (terms.includes(prefix) && /[^\s-]/.test(value[end - 1])) match = { start, end }
    }
    if (match) return match
  }
  return null
}
