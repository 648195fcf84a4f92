const PAGE_SIZE = 500

/** Every flight of `logbook`, oldest first, each with its `sightings` and its `track`. */
export async function readLogbook(logbook) {
  const flights = []
  let page
  do {
    page = await logbook.searchFlights({ beforeId: flights.at(-1)?.id, limit: PAGE_SIZE })
    for (const { id } of page) {
      flights.push({ ...(await logbook.getFlight(id)), track: await logbook.getTrack(id) })
    }
  } while (page.length === PAGE_SIZE)
  return flights.reverse()
}
