import type {GeoJsonProperties} from 'geojson';

export type Hits = {clueIds: string[]; userIds: string[]; gapIndexes: number[]};

/**
 * What a tap may have meant. Trails count only where no marker or pin is under
 * the finger, since on a busy street every marker stands on many of them.
 */
export function readHits(features: readonly GeoJsonProperties[]): Hits {
  const valuesOf = <T>(key: string, among = features): T[] => [
    ...new Set(among.flatMap(feature => feature?.[key] ?? [])),
  ];
  const clueIds = valuesOf<string>('clueId');
  const gapIndexes = valuesOf<number>('gap').map(number => number - 1);
  const markers = features.filter(feature => feature?.state);
  const hasPoint = clueIds.length + gapIndexes.length + markers.length > 0;
  return {
    clueIds,
    gapIndexes,
    userIds: valuesOf('userId', hasPoint ? markers : features),
  };
}
