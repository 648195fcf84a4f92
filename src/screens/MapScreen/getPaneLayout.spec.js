import { getPaneLayout } from './getPaneLayout'

const TABLET = { isTablet: true, isWide: true, isLandscape: true }
const TABLETOP = {
  isHalfOpened: true,
  isHingeHorizontal: true,
  hinge: { left: 0, top: 420, right: 390, bottom: 430 }
}

function buildLayout(options) {
  return getPaneLayout({ foldPosture: null, origin: { x: 0, y: 0 }, rightInset: 0, ...options })
}

describe('getPaneLayout', () => {
  it('shows only the map on a phone in landscape', () => {
    expect(buildLayout({ isWide: true, isLandscape: true }).hasList).toBe(false)
  })

  it('puts a 360 dp list beside the map on a tablet in landscape', () => {
    expect(buildLayout(TABLET)).toMatchObject({ direction: 'row', listStyle: { width: 360 } })
  })

  it('puts the list below the map when the split layout is on', () => {
    expect(buildLayout({ usesSplitLayout: true })).toMatchObject({
      hasList: true,
      direction: 'column'
    })
  })

  it('ends the map at a horizontal hinge, measured from below a banner', () => {
    expect(buildLayout({ foldPosture: TABLETOP, origin: { x: 0, y: 60 } })).toMatchObject({
      direction: 'column',
      mapStyle: { height: 360 },
      gap: 10
    })
  })

  it('ends the map at a vertical hinge, measured from beside the rail', () => {
    const hinge = { left: 420, top: 0, right: 420, bottom: 700 }
    const foldPosture = { isHalfOpened: true, isHingeHorizontal: false, hinge }

    expect(buildLayout({ foldPosture, origin: { x: 80, y: 0 } })).toMatchObject({
      direction: 'row',
      mapStyle: { width: 340 }
    })
  })

  it('does not split a folding phone that lies flat', () => {
    expect(buildLayout({ foldPosture: { ...TABLETOP, isHalfOpened: false } }).hasList).toBe(false)
  })

  it('gives the full-screen display the whole tablet', () => {
    expect(buildLayout({ ...TABLET, isFullScreen: true }).hasList).toBe(false)
  })
})
