import { useCallback } from 'react'

import { joinParts } from '../../i18n'
import { useReferenceQuery } from '../../ui'

const ADDRESS_PATTERN = /^[0-9a-f]{6}$/i

/**
 * `{ registration, description }` of the address `text` from the bundled lookup. `null` while it
 * loads, and when `text` is not an address.
 */
export function useAirframe(text) {
  const loadAirframe = useCallback(
    async (reference) => {
      if (!ADDRESS_PATTERN.test(text)) return null
      const hex = text.toLowerCase()
      const { registration, typeCode, operator } = (await reference.lookUpAirframes([hex])).get(hex)
      const description = joinParts(reference.getTypeName(typeCode) ?? typeCode, operator)
      return { text, registration, description }
    },
    [text]
  )
  const airframe = useReferenceQuery(loadAirframe)

  return airframe?.text === text ? airframe : null
}
