const createOptionalDate = (timeMs) => (typeof timeMs === 'number' ? new Date(timeMs) : undefined)

/** Converts the optional limits of `DatePicker` to the props of the native picker. */
export function getDateLimits({ minimumMs, maximumMs }) {
  return { minimumDate: createOptionalDate(minimumMs), maximumDate: createOptionalDate(maximumMs) }
}
