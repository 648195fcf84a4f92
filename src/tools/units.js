export const FEET_PER_NM = 6076.115

// Stored values are always imperial. `factor` converts a stored value to the displayed unit.
const UNITS = {
  imperial: {
    altitude: { symbol: 'ft', factor: 1 },
    distance: { symbol: 'nm', factor: 1 },
    speed: { symbol: 'kt', factor: 1 },
    verticalRate: { symbol: 'ft/min', factor: 1 }
  },
  metric: {
    altitude: { symbol: 'm', factor: 0.3048 },
    distance: { symbol: 'km', factor: 1.852 },
    speed: { symbol: 'km/h', factor: 1.852 },
    verticalRate: { symbol: 'm/s', factor: 0.3048 / 60 }
  }
}

export function getUnitSymbol(quantity, units) {
  return UNITS[units][quantity].symbol
}

export function convertToDisplayUnit(storedValue, quantity, units) {
  return storedValue * UNITS[units][quantity].factor
}

export function convertToStoredUnit(displayValue, quantity, units) {
  return displayValue / UNITS[units][quantity].factor
}
