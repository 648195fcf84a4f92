const NUMBER_PATTERN = /^\s*[+-]?(\d+\.?\d*|\.\d+)\s*$/

/** Parses `LAT,LON[,ELEVATION_FT]`. Throws an error that names the invalid part. */
export function parseHome(text) {
  const parts = text.split(',')
  if (parts.length < 2 || parts.length > 3 || !parts.every((part) => NUMBER_PATTERN.test(part))) {
    throw new Error(`--home must be LAT,LON[,ELEVATION_FT] with decimal points, got "${text}"`)
  }
  const [lat, lon, elevationFt = null] = parts.map(Number)
  if (Math.abs(lat) > 90) throw new Error(`--home latitude must be from -90 to 90, got ${lat}`)
  if (Math.abs(lon) > 180) throw new Error(`--home longitude must be from -180 to 180, got ${lon}`)
  return { lat, lon, elevationFt }
}
