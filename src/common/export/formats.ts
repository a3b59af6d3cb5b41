export const EXPORT_TYPES = {
  geojson: 'application/geo+json',
  gpx: 'application/gpx+xml',
} as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;

/** Plain ASCII, whatever the title, so it is safe in a header and on any disk. */
export function exportFileName(title: string, format: ExportFormat): string {
  const plain = title.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const words = plain.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${['search', ...words].join('-').slice(0, 60)}.${format}`;
}
