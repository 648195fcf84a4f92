// Design tokens shared by the app and the map page. No other module defines a colour.

export const COLORS = {
  background: '#0B1016',
  surface: '#121922',
  raised: '#1A232E',
  floating: '#161E28',
  floatingBorder: '#2B3947',
  outline: '#26323F',
  chipBorder: '#344352',
  fieldBorder: '#5B6B7D',
  text: '#E8EEF4',
  textSecondary: '#C5D0DB',
  textMuted: '#93A3B4',
  stale: '#74818E',
  chartBar: '#3A5368',
  primary: '#4CC9E6',
  onPrimary: '#00232C',
  primaryContainer: '#143542',
  onPrimaryContainer: '#BDEEFA',
  success: '#4ADE9B',
  successFill: '#10241F',
  warning: '#FFC857',
  warningFill: '#252218',
  danger: '#FF5D6C',
  dangerFill: '#2A171E',
  military: '#A8C66C',
  lowPass: '#FF8A4C',
  rare: '#CE8BFF',
  playback: '#C4A7FF',
  shadow: '#000000',
  transparent: 'transparent'
}

export const MAP_COLORS = {
  water: '#070D16',
  land: '#151D26',
  urban: '#19222C',
  coast: '#2F4356',
  motorway: '#293440',
  road: '#212B36',
  river: '#0F1A27',
  stateBorder: '#2C3845',
  countryBorder: '#44566A',
  runway: '#55697D',
  airportLabel: '#5B7F9B',
  townLabel: '#566473',
  ring: '#7FA6C0'
}

export const GROUND_COLOR = '#8A96A3'

/** Each band holds the altitudes below its `ceilingFt` that no earlier band holds. */
export const ALTITUDE_BANDS = [
  { ceilingFt: 2000, color: '#FF8A4C' },
  { ceilingFt: 5000, color: '#FFC145' },
  { ceilingFt: 10000, color: '#D5E14F' },
  { ceilingFt: 20000, color: '#58DB8B' },
  { ceilingFt: 30000, color: '#3FC8E8' },
  { ceilingFt: 38000, color: '#7C9CFF' },
  { ceilingFt: Infinity, color: '#CE8BFF' }
]

/** Each value is both the file name in assets/fonts and the PostScript name of the font. */
export const FONTS = {
  light: 'Roboto-Light',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  mono: 'RobotoMono-Regular',
  monoBold: 'RobotoMono-Bold',
  condensed: 'RobotoCondensed-Regular',
  slab: 'RobotoSlab-Medium'
}

export const SIZES = {
  margin: 16,
  cardRadius: 16,
  sheetRadius: 28,
  touchTarget: 48,
  header: 56,
  tabBar: 64,
  rail: 80,
  trafficPanel: 360,
  contentMaxWidth: 720
}

export function getAltitudeColor(altFt, isOnGround = false) {
  if (isOnGround) return GROUND_COLOR
  if (altFt === null) return COLORS.textSecondary
  return ALTITUDE_BANDS.find((band) => altFt < band.ceilingFt).color
}

export function getAircraftColor({ state, isEmergency, altFt, isOnGround }) {
  if (state === 'stale') return COLORS.stale
  if (isEmergency) return COLORS.danger
  return getAltitudeColor(altFt, isOnGround)
}

/** Returns the `#RRGGBB` value `color` as `#RRGGBBAA`, for an `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255)
  return color + alpha.toString(16).padStart(2, '0')
}
