import { COVERAGE_SECTOR_COUNT, COVERAGE_SECTOR_WIDTH_DEG } from '../../tracking'
import { loadSectorMaxima } from '../storage/coverage'
import { listReceiverIds } from './flights'
import { getRangeStartMs } from './localTime'
import { findDisplayedStartMs } from './report'
import { countHeardFlights } from './summaries'

/**
 * @typedef {object} ReceiverCoverage
 * @property {string} receiverId
 * @property {number[]} distancesNm The farthest position in each of the 72 sectors, or 0 for none.
 *   Sector `i` covers the bearings from `5 * i` up to `5 * (i + 1)` degrees.
 * @property {?{ distanceNm: number, bearingDeg: number }} farthest At the centre of its sector.
 * @property {?number} averageNm The mean over the sectors that have a position.
 * @property {number} flightCount
 * @property {number} exclusiveFlightCount Flights that no other receiver heard.
 */

function buildOutline(maxima) {
  const distancesNm = new Array(COVERAGE_SECTOR_COUNT).fill(0)
  if (maxima.length === 0) return { distancesNm, farthest: null, averageNm: null }
  for (const { sectorIndex, distanceNm } of maxima) distancesNm[sectorIndex] = distanceNm
  const distanceNm = Math.max(...distancesNm)
  const bearingDeg = (distancesNm.indexOf(distanceNm) + 0.5) * COVERAGE_SECTOR_WIDTH_DEG
  const averageNm = distancesNm.reduce((total, sectorNm) => total + sectorNm) / maxima.length
  return { distancesNm, farthest: { distanceNm, bearingDeg }, averageNm }
}

/**
 * @param {{ range: '24h' | '7d' | '30d' | 'all', nowMs: number }} options
 * @returns {Promise<{ fromMs: number, toMs: number, receivers: ReceiverCoverage[] }>} Each receiver
 *   with a position or a flight in the range, sorted by id. Removed receivers are included.
 */
export async function getCoverage(connection, { range, nowMs }) {
  const fromMs = getRangeStartMs(range, nowMs)
  const maxima = await loadSectorMaxima(connection, fromMs)
  const receiverIds = new Set(await listReceiverIds(connection))
  for (const { receiverId } of maxima) receiverIds.add(receiverId)
  const receivers = await Promise.all(
    [...receiverIds].sort().map(async (receiverId) => ({
      receiverId,
      ...buildOutline(maxima.filter((maximum) => maximum.receiverId === receiverId)),
      ...(await countHeardFlights(connection, { receiverId, fromMs }))
    }))
  )
  return {
    fromMs: await findDisplayedStartMs(connection, range, nowMs),
    toMs: nowMs,
    receivers: receivers.filter(({ farthest, flightCount }) => farthest || flightCount > 0)
  }
}
