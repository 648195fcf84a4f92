/** The text `part` (`title`, `detail` or `sentence`) of a valid `rule`, in the selected units. */
export function describeAlertRule(rule, part, { t, formatters }) {
  const { kind, altFt, distanceNm } = rule
  return t(`alerts.kinds.${kind}.${part}`, {
    value: rule.registration ?? rule.value,
    height: altFt !== null && formatters.formatThreshold('altitude', altFt),
    distance: distanceNm !== null && formatters.formatThreshold('distance', distanceNm)
  })
}

/** The aircraft type or airline that the value of `rule` identifies, or `null`. */
export function getRuleValueName({ kind, value }, reference) {
  if (kind === 'type') return reference.getTypeName(value)
  if (kind !== 'callsignPrefix') return null
  // An airline is recognised by the digit that follows its code.
  return reference.getAirlineName(`${value}1`)
}
