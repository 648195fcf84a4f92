export const DATA_CREDITS = [
  { name: '© OpenStreetMap contributors', use: 'Coastlines', licence: 'ODbL 1.0' },
  {
    name: 'Natural Earth',
    use: 'Lakes, rivers, roads, borders and urban areas',
    licence: 'Public domain'
  },
  { name: 'GeoNames', use: 'Town names', licence: 'CC BY 4.0' },
  { name: 'OurAirports', use: 'Airports and runways', licence: 'ODbL 1.0' },
  { name: 'OpenFlights', use: 'Airline names', licence: 'ODbL 1.0' },
  {
    name: 'Mictronics aircraft database',
    use: 'Registrations, aircraft types and operators',
    licence: 'ODC-By 1.0'
  },
  {
    name: 'Virtual Radar Server standing data',
    use: 'Routes, airline names and countries',
    licence: 'CC0 1.0'
  },
  { name: 'Roboto, Roboto Condensed and Roboto Mono', use: 'Fonts', licence: 'SIL OFL 1.1' },
  { name: 'Roboto Slab', use: 'Font', licence: 'Apache 2.0' },
  { name: 'Material Design Icons', use: 'Icons', licence: 'Apache 2.0' }
]
