import { createWindowCache } from './createWindowCache'
import { getPlaybackTrails, listPlaybackAircraft } from './playbackTraffic'

export const PLAYBACK_SPEEDS = [1, 10, 60]

// The map moves aircraft between two frames by itself, for up to 10 s of played time.
const MAX_PLAYED_STEP_MS = 7500
const MAX_FRAME_INTERVAL_MS = 500
// The seeks of a drag are coalesced into frames at this interval.
const SEEK_FRAME_DELAY_MS = 80

/**
 * Plays the logbook from `startMs` up to the present, without writing to it. It is idle until
 * `open`, and `close` stops its timer.
 *
 * `getState()` is `{ timeMs, endMs, speed, isPlaying, isDragging, status, frame }`. `status` is that
 * of the window at `timeMs`. `frame` is `{ timeMs, timeScale, aircraft }`; it stays at the last time
 * that could be shown. `trafficSource` gives the frames to `MapView`.
 */
export function createPlayback({ logbook, clock, startMs }) {
  const listeners = new Set()
  const windowCache = createWindowCache(
    logbook,
    () => state.status === 'loading' && advancePlayback()
  )
  let isOpen = false
  let timerId = null
  let advancedAtMs = 0
  let state = {
    timeMs: Math.min(startMs, clock.getNowMs()),
    endMs: clock.getNowMs(),
    speed: PLAYBACK_SPEEDS[0],
    isPlaying: true,
    isDragging: false,
    status: 'loading',
    frame: { timeMs: 0, timeScale: 0, aircraft: [] }
  }

  function setState(changes) {
    state = { ...state, ...changes }
    listeners.forEach((listener) => listener())
  }

  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  function getTimeScale({ isPlaying, isDragging, status, speed }) {
    return isPlaying && !isDragging && status === 'loaded' ? speed : 0
  }

  function cancelTimer() {
    clock.clearTimeout(timerId)
    timerId = null
  }

  /** Adds the time played since the last call, applies `changes` and publishes a frame. */
  function advancePlayback(changes) {
    if (!isOpen) return
    cancelTimer()
    const playedMs = (clock.getMonotonicMs() - advancedAtMs) * getTimeScale(state)
    advancedAtMs = clock.getMonotonicMs()

    const next = { ...state, ...changes }
    next.timeMs = Math.min(state.timeMs + playedMs, next.endMs)
    const { status, flights } = windowCache.getWindow(next.timeMs)
    next.status = status
    next.isPlaying &&= next.timeMs < next.endMs
    const timeScale = getTimeScale(next)
    if (status === 'loaded') {
      next.frame = {
        timeMs: next.timeMs,
        timeScale,
        aircraft: listPlaybackAircraft(flights, next.timeMs)
      }
    }
    if (timeScale > 0) {
      timerId = clock.setTimeout(
        advancePlayback,
        Math.min(MAX_FRAME_INTERVAL_MS, MAX_PLAYED_STEP_MS / timeScale)
      )
    }
    setState(next)
  }

  /** Reads the logbook again, which extends the end to the present. */
  function reloadWindows(changes) {
    windowCache.clear()
    advancePlayback({ ...changes, endMs: clock.getNowMs() })
  }

  function seek(timeMs) {
    advancedAtMs = clock.getMonotonicMs()
    if (!state.isDragging) cancelTimer()
    timerId ??= clock.setTimeout(advancePlayback, SEEK_FRAME_DELAY_MS)
    setState({ timeMs: Math.min(timeMs, state.endMs) })
  }

  return {
    getState: () => state,
    subscribe,
    seek,
    reload: () => reloadWindows(),
    play() {
      if (state.timeMs < state.endMs) advancePlayback({ isPlaying: true })
      else reloadWindows({ isPlaying: true })
    },
    pause: () => advancePlayback({ isPlaying: false }),
    setSpeed: (speed) => advancePlayback({ speed }),
    setDragging: (isDragging) => advancePlayback({ isDragging }),

    open() {
      isOpen = true
      reloadWindows()
    },

    close() {
      advancePlayback({ isPlaying: false })
      isOpen = false
    },

    trafficSource: {
      get timeScale() {
        return state.frame.timeScale
      },
      getNowMs: () => state.frame.timeMs,
      getAircraft: () => state.frame.aircraft,
      getTrails: () => getPlaybackTrails(state.frame.aircraft, state.frame.timeMs),
      subscribe(listener) {
        let { frame } = state
        return subscribe(() => {
          if (frame === state.frame) return
          frame = state.frame
          listener()
        })
      }
    }
  }
}
