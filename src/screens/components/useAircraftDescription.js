import { useTranslation } from 'react-i18next'

import { joinParts } from '../../i18n'
import { useServices } from '../../session'

/** The type and operator of a flight, such as `737-800 · Alaska Airlines`, or `Cessna 152`. */
export function useAircraftDescription({ typeCode, operator }) {
  const { t } = useTranslation()
  const { reference } = useServices()
  const typeName = operator ? reference.getTypeShortName(typeCode) : reference.getTypeName(typeCode)
  return joinParts(typeName ?? typeCode, operator) || t('history.unknownType')
}
