import { formatHostAndPort, isSameHostAndPort } from './endpoints'

const MAX_MESSAGES_PER_SEC = 5000

/** Whether two documents may come from one decoder: their counters differ by a plausible rate. */
function haveCompatibleCounters(first, second) {
  if (first.messageCount === null || second.messageCount === null) return true
  const elapsedSec = Math.abs(first.now - second.now) + 1
  return Math.abs(first.messageCount - second.messageCount) <= MAX_MESSAGES_PER_SEC * elapsedSec
}

function isSameFeed(first, second) {
  return (
    first.address.host === second.address.host &&
    first.endpoint.isUat === second.endpoint.isUat &&
    haveCompatibleCounters(first.document, second.document)
  )
}

/**
 * Groups matches of `probeHost` into feeds, since one decoder is often served on several ports.
 * A feed is `{ id, feederName, lastOctet, address, allAddresses, aircraftCount }`.
 */
export function createFeedList() {
  const matchGroups = []

  return {
    addMatch(match) {
      const group = matchGroups.find(([firstMatch]) => isSameFeed(firstMatch, match))
      if (group) group.push(match)
      else matchGroups.push([match])
    },

    getFeeds: () =>
      matchGroups.map((matches) => {
        const [{ address, endpoint, document }] = matches
        return {
          id: formatHostAndPort(address),
          feederName: endpoint.feederName,
          lastOctet: address.host.split('.').pop(),
          address,
          allAddresses: matches.map((match) => match.address),
          aircraftCount: document.reports.length
        }
      })
  }
}

/** The one of `receivers` that polls `feed` on any of its ports, or null. */
export function findReceiverOfFeed(feed, receivers) {
  const isPollingFeed = (receiver) =>
    feed.allAddresses.some((address) => isSameHostAndPort(address, receiver))
  return receivers.find(isPollingFeed) ?? null
}
