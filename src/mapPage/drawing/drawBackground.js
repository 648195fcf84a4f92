import { drawCoverage } from './drawCoverage'
import { drawCompass, drawRings } from './drawRings'
import { drawTrack } from './drawTrack'
import { drawTrails } from './drawTrails'

/** Draws what changes slowly or only with the view: rings, coverage, the track and the trails. */
export function drawBackground(context, frame) {
  const { scene, viewport } = frame
  const { home, showsCompass } = scene.options
  if (home) {
    drawCoverage(context, viewport, home, scene.outlines)
    drawRings(context, viewport, home)
    if (showsCompass) drawCompass(context, viewport, scene.options)
  }
  drawTrack(context, viewport, scene.track)
  drawTrails(context, frame)
}
