import { extractAirports } from './reference/extractAirports'
import { TABLE_DIRECTORY } from './reference/paths'

const [basemapDirectory] = process.argv.slice(2)

try {
  if (!basemapDirectory) throw new Error('Usage: npm run build:airports -- BASEMAP_DIRECTORY')
  const { airportCount, runwayCount } = extractAirports(basemapDirectory, TABLE_DIRECTORY)
  console.log(`Wrote ${airportCount} airports and ${runwayCount} runways to ${TABLE_DIRECTORY}`)
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
