import { Text } from 'react-native'

import { MISSING_VALUE } from '../../../i18n'
import { COLORS } from '../../../styles/tokens'
import { findSearchMatch } from '../findSearchMatch'

/**
 * Inline content of an `AppText`: `value`, with the prefix that `searchText` matches emphasised.
 */
export function HighlightedText({ value, searchText, matchFontFamily }) {
  const match = findSearchMatch(value, searchText)
  if (!match) return value ?? MISSING_VALUE
  return (
    <>
      {value.slice(0, match.start)}
      <Text style={{ color: COLORS.primary, fontFamily: matchFontFamily }}>
        {value.slice(match.start, match.end)}
      </Text>
      {value.slice(match.end)}
    </>
  )
}
