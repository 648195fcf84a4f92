import { createLabelFormatter } from './createLabelFormatter'
import { createPathPoint, createTraffic } from './createTraffic'

/** Everything that the page shows. `options` is null until the app has sent them. */
export function createScene() {
  return {
    options: null,
    formatter: null,
    traffic: createTraffic(),
    track: [],
    trackMarker: null,
    outlines: []
  }
}

export function setSceneOptions(scene, options) {
  scene.options = options
  scene.formatter = createLabelFormatter(options)
}

export function setSceneTrack(scene, points) {
  scene.track = points.map((point) => ({
    ...createPathPoint(point),
    startsSegment: point.startsSegment
  }))
}
