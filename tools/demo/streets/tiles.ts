import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {VectorTile} from '@mapbox/vector-tile';
import type {Feature} from 'geojson';
import {PbfReader} from 'pbf';

// Nine tiles of San Francisco. Data © OpenStreetMap contributors, under the ODbL.
const FOLDER = join(
  dirname(createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures')),
  'real-world/sanfrancisco',
);

export const TILES_CENTRE = {lat: 37.7664, lon: -122.4481};

/** One layer of all the tiles, as GeoJSON. Features near a tile's edge come once per tile. */
export function readTileLayer(name: string): Feature[] {
  return readdirSync(FOLDER)
    .sort()
    .flatMap(file => {
      const [z = 0, x = 0, y = 0] = file.split(/[-.]/).map(Number);
      const tile = new VectorTile(
        new PbfReader(readFileSync(join(FOLDER, file))),
      );
      const layer = tile.layers[name];
      if (!layer) return [];
      return Array.from({length: layer.length}, (_, index) =>
        layer.feature(index).toGeoJSON(x, y, z),
      );
    });
}
