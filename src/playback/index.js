export { createPlayback, PLAYBACK_SPEEDS } from './createPlayback'
export { sampleTrack, startsAfterGap } from './sampleTrack'
export { findAdjacentLoggedTime, getHourStartMs, getPlaybackStartMs, isLoggedAt } from './timeline'
