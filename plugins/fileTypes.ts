/** What other apps may hand to Backsight. Types that iOS already knows need no extensions here. */
const TYPES = [
  { uti: 'com.adobe.pdf', mime: ['application/pdf'] },
  { uti: 'public.tiff', mime: ['image/tiff'] },
  { uti: 'public.zip-archive', mime: ['application/zip', 'application/x-zip-compressed'] },
  { uti: 'public.comma-separated-values-text', mime: ['text/csv', 'text/comma-separated-values'] },
  {
    uti: 'com.topografix.gpx',
    mime: ['application/gpx+xml'],
    extension: 'gpx',
    kindOf: 'public.xml',
  },
  {
    uti: 'com.google.earth.kml',
    mime: ['application/vnd.google-earth.kml+xml'],
    extension: 'kml',
    kindOf: 'public.xml',
  },
  {
    uti: 'com.google.earth.kmz',
    mime: ['application/vnd.google-earth.kmz'],
    extension: 'kmz',
    kindOf: 'public.data',
  },
  {
    uti: 'public.geojson',
    mime: ['application/geo+json'],
    extension: 'geojson',
    kindOf: 'public.json',
  },
  {
    uti: 'org.opengeospatial.geopackage',
    mime: ['application/geopackage+sqlite3'],
    extension: 'gpkg',
    kindOf: 'public.data',
  },
];

// Mail and file apps give most geospatial files one of these labels.
const VAGUE_MIME = ['application/octet-stream', 'application/xml', 'text/xml'];

export const ANDROID_OPEN_WITH = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [...TYPES.flatMap(({ mime }) => mime), ...VAGUE_MIME].map((mimeType) => ({
      scheme: 'content',
      mimeType,
    })),
  },
];

export const IOS_OPEN_WITH = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Maps and field data',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: TYPES.map(({ uti }) => uti),
    },
  ],
  UTImportedTypeDeclarations: TYPES.filter(({ extension }) => extension).map(
    ({ uti, mime, extension, kindOf }) => ({
      UTTypeIdentifier: uti,
      UTTypeDescription: extension?.toUpperCase(),
      UTTypeConformsTo: [kindOf],
      UTTypeTagSpecification: {
        'public.filename-extension': [extension],
        'public.mime-type': mime,
      },
    }),
  ),
};
