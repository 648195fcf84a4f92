import { useTranslation } from 'react-i18next'

import { joinParts } from '../../i18n'
import { useServices } from '../../session'

/** The type and operator of a flight, such as `Boeing 737-800 · Alaska Airlines`. */
export function useAircraftDescription({ typeCode, operator }) {
  const { t } = useTranslation()
  const { reference } = useServices()
  return (
    joinParts(reference.getTypeName(typeCode) ?? typeCode, operator) || t('history.unknownType')
  )
}
