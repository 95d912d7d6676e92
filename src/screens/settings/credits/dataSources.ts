/** The sources of the data that the app bundles or its server derives. `use` is a translation key. */
export const DATA_SOURCES = [
  {
    name: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    use: 'outlines',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'Overture Maps Foundation', use: 'places', url: 'https://overturemaps.org/' },
  { name: 'ThemeParks.wiki', use: 'waits', url: 'https://themeparks.wiki/' },
  { name: 'Powered by Queue-Times.com', use: 'history', url: 'https://queue-times.com/' },
  { name: 'TouringPlans.com', use: 'rides', url: 'https://touringplans.com/' },
  { name: 'City of Orlando Open Data', use: 'incidents', url: 'https://data.cityoforlando.net/' },
  {
    name: 'Unicode CLDR',
    license: 'Unicode-3.0',
    use: 'regions',
    url: 'https://cldr.unicode.org/',
  },
] as const;
