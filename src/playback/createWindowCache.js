import { MINUTE_MS } from '../tools/time'
import { MAX_POSITION_AGE_MS } from './playbackTraffic'

const WINDOW_MS = 10 * MINUTE_MS

const getWindowIndex = (timeMs) => Math.floor(timeMs / WINDOW_MS)

/** Holds the flights of at most three consecutive time windows. Calls `onSettled` after each query. */
export function createWindowCache(logbook, onSettled) {
  const windowsByIndex = new Map()

  async function loadWindow(index) {
    const timeWindow = { status: 'loading' }
    windowsByIndex.set(index, timeWindow)
    const fromMs = index * WINDOW_MS
    try {
      const { flights } = await logbook.getPlaybackWindow({
        fromMs: fromMs - MAX_POSITION_AGE_MS,
        toMs: fromMs + WINDOW_MS
      })
      Object.assign(timeWindow, { status: 'loaded', flights })
    } catch {
      timeWindow.status = 'failed'
    }
    onSettled()
  }

  return {
    /**
     * The window that contains `timeMs`: `{ status: 'loading' | 'failed' }` or `{ status: 'loaded',
     * flights }`. Starts its query if necessary, and then that of the following window.
     */
    getWindow(timeMs) {
      const index = getWindowIndex(timeMs)
      for (const cachedIndex of windowsByIndex.keys()) {
        if (Math.abs(cachedIndex - index) > 1) windowsByIndex.delete(cachedIndex)
      }
      if (!windowsByIndex.has(index)) loadWindow(index)
      const timeWindow = windowsByIndex.get(index)
      if (timeWindow.status === 'loaded' && !windowsByIndex.has(index + 1)) loadWindow(index + 1)
      return timeWindow
    },

    clear: () => windowsByIndex.clear()
  }
}
