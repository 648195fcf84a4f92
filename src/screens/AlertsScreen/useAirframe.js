import { useEffect, useState } from 'react'

import { joinParts } from '../../i18n'
import { useServices } from '../../session'

const ADDRESS_PATTERN = /^[0-9a-f]{6}$/i

/**
 * `{ registration, description }` of the address `text` from the bundled lookup. `null` while it
 * loads, and when `text` is not an address.
 */
export function useAirframe(text) {
  const { reference } = useServices()
  const [airframe, setAirframe] = useState(null)

  useEffect(() => {
    if (!reference || !ADDRESS_PATTERN.test(text)) return
    const hex = text.toLowerCase()
    reference.lookUpAirframes([hex]).then((airframes) => {
      const { registration, typeCode, operator } = airframes.get(hex)
      const description = joinParts(reference.getTypeName(typeCode) ?? typeCode, operator)
      setAirframe({ text, registration, description })
    })
  }, [reference, text])

  return airframe?.text === text ? airframe : null
}
