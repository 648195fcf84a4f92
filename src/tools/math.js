/** `value`, limited to the range from `minimum` to `maximum`. */
export function clampValue(value, minimum, maximum) {
  return Math.max(minimum, Math.min(maximum, value))
}

/** The value that lies `fraction` of the way from `from` to `to`. */
export function interpolateValue(from, to, fraction) {
  return from + (to - from) * fraction
}
