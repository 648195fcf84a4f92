/** The ADS-B emitter categories of ground vehicles and fixed transmitters. */
export const SURFACE_CATEGORIES = ['C0', 'C1', 'C2', 'C3', 'C4', 'C5']

/** The silhouette of each ADS-B emitter category, for aircraft whose type is unknown. */
export const SILHOUETTES_BY_CATEGORY = new Map([
  ['A1', 'lightSingle'],
  ['A2', 'businessJet'],
  ['A3', 'narrowbody'],
  ['A4', 'narrowbody'],
  ['A5', 'widebody'],
  ['A6', 'fighter'],
  ['A7', 'helicopter'],
  ['B1', 'glider'],
  ['B2', 'balloon'],
  ['B4', 'lightSingle'],
  ...SURFACE_CATEGORIES.map((category) => [category, 'groundVehicle'])
])
