/** Openly licensed data that the app or its server is built with. */
export const DATA_CREDITS = [
  {
    title: 'Coordinate systems',
    detail:
      'The EPSG Geodetic Parameter Dataset © IOGP, and Esri’s definitions (Apache 2.0), by way of PROJ.',
  },
  { title: 'World outline', detail: 'Natural Earth, public domain.' },
  {
    title: 'Magnetic declination',
    detail: 'The World Magnetic Model 2025, by NOAA’s NCEI and the British Geological Survey.',
  },
  { title: 'Heights above sea level', detail: 'The EGM96 geoid, by NGA and NASA.' },
  {
    title: 'Three-word addresses',
    detail: 'Words chosen from SCOWL, © Kevin Atkinson and others.',
  },
  { title: 'Address search', detail: 'GeoNames (CC BY 4.0), and OpenAddresses and its sources.' },
  {
    title: 'Type and icons',
    detail:
      'Atkinson Hyperlegible Next by the Braille Institute and Noto Sans (both SIL Open Font License 1.1); Material Design Icons (Apache 2.0).',
  },
];
