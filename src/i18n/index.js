export { createFormatters, getAircraftName, joinParts, MISSING_VALUE } from './createFormatters'
export { createI18n } from './createI18n'
export { FormattersProvider, useFormatters } from './FormattersProvider'
