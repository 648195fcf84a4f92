import { buildTrafficUpdate } from '../../dev/testing/mapFixtures'
import { chooseView } from './chooseView'
import { createScene, setSceneTrack } from './createScene'
import { unprojectFromWorld } from './viewport'

// Leaves 303 pixels inside the padding, which is 50 nm on the equator at zoom 9.
const AREA = { left: 0, top: 0, right: 363, bottom: 800 }
const HOME = { lat: 0, lon: 10 }

function chooseViewOf({ options, aircraft = [], track = [] }) {
  const scene = { ...createScene(), options: { home: null, ...options } }
  scene.traffic.update(buildTrafficUpdate(aircraft), 0, true)
  setSceneTrack(scene, track)
  const { center, zoom } = chooseView(scene, AREA)
  const { lat, lon } = unprojectFromWorld(center)
  return [lat, lon, zoom].map((value) => Math.round(value * 10) / 10 + 0)
}

it('fits the 25 nm ring around Home', () => {
  expect(chooseViewOf({ options: { home: HOME } })).toEqual([0, 10, 9])
})

it('fits the 50 nm ring for the compass', () => {
  expect(chooseViewOf({ options: { home: HOME, showsCompass: true } })).toEqual([0, 10, 8])
})

it('fits the 100 nm ring when the only aircraft is 90 nm from Home', () => {
  const aircraft = [{ lat: 0, lon: 11.5 }]
  expect(chooseViewOf({ options: { home: HOME }, aircraft })).toEqual([0, 10, 7])
})

it('fits the traffic without Home, across the antimeridian', () => {
  const aircraft = [
    { hex: '000001', lat: 0, lon: 179 },
    { hex: '000002', lat: 0, lon: -177 }
  ]
  expect(chooseViewOf({ aircraft })).toEqual([0, -179, 6.7])
})

it('ignores one distant position among many', () => {
  const aircraft = Array.from({ length: 20 }, (_, index) => ({ hex: `${index}`, lat: 5, lon: 5 }))
  aircraft[0].lon = 100
  expect(chooseViewOf({ aircraft })).toEqual([5, 5, 9])
})

it('prefers a track to Home, and stops zooming in on a stationary one', () => {
  const track = [{ lat: 20, lon: 30, altFt: 0, t: 0 }]
  expect(chooseViewOf({ options: { home: HOME }, track })).toEqual([20, 30, 11])
})

it('prefers initialCenter to Home', () => {
  const options = { home: HOME, initialCenter: { lat: 52, lon: 4, zoom: 6 } }
  expect(chooseViewOf({ options })).toEqual([52, 4, 6])
})
