import QuickLRU from 'quick-lru'

import { decodeTile } from './decodeTile'
import { getBundleFileName, getTileKey } from './tileScheme'

const MAX_BUNDLE_COUNT = 4
const MAX_TILE_COUNT = 24

/** Returns `loadTile(address)`, which resolves to a decoded tile. A missing tile has no layers. */
export function createTileStore() {
  const bundles = new QuickLRU({ maxSize: MAX_BUNDLE_COUNT })
  const tiles = new QuickLRU({ maxSize: MAX_TILE_COUNT })

  async function readTile(address) {
    const fileName = getBundleFileName(address)
    if (!bundles.has(fileName)) bundles.set(fileName, loadBundle(fileName))
    const base64 = (await bundles.get(fileName))[getTileKey(address)]
    return base64 ? decodeTile(base64, address) : {}
  }

  return function loadTile(address) {
    const key = getTileKey(address)
    if (!tiles.has(key)) tiles.set(key, readTile(address))
    return tiles.get(key)
  }
}

// `fetch` cannot read file:// URLs on Android, so a bundle is a script that sets `script.tiles`.
function loadBundle(fileName) {
  return new Promise((resolve) => {
    const script = document.createElement('script')
    script.src = `tiles/${fileName}`
    script.onload = script.onerror = () => {
      script.remove()
      resolve(script.tiles ?? {})
    }
    document.head.append(script)
  })
}
