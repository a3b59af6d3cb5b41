import {expect, type Locator, type Page} from '@playwright/test';
import type {Map as WebMap} from 'maplibre-gl';
import sharp from 'sharp';
import type {LatLon} from '../../src/common/geo';

type MapElement = HTMLElement & {maplibre?: WebMap};

export type Rendered = {
  /** `<overlay id>/<layer name>` */
  layer: string;
  properties: Record<string, unknown>;
  geometry: GeoJSON.Geometry;
};

/** Screens lower in the stack keep their maps, hidden. */
export function mapOf(page: Page): Locator {
  return page.getByTestId('map').filter({visible: true}).last();
}

/** Runs `ask` in the page, on the real MapLibre map. */
export async function askMap<Result, Argument = undefined>(
  page: Page,
  ask: (map: WebMap, argument: Argument) => Result,
  argument?: Argument,
): Promise<Result> {
  await expect
    .poll(
      () =>
        mapOf(page).evaluate(
          (element: MapElement) => !!element.maplibre?.getLayer('level/pins'),
        ),
      {timeout: 30_000},
    )
    .toBe(true);
  const map = await mapOf(page).evaluateHandle(
    (element: MapElement) => element.maplibre!,
  );
  try {
    return await map.evaluate(ask as never, argument);
  } finally {
    await map.dispose();
  }
}

/** What is drawn in view, in the layers whose id matches. A line comes back once for each tile that it crosses. */
export function rendered(page: Page, layers: RegExp): Promise<Rendered[]> {
  return askMap(
    page,
    (map, pattern) =>
      map
        .queryRenderedFeatures({
          layers: map.getLayersOrder().filter(id => pattern.test(id)),
        })
        .map(({layer, properties, geometry}) => ({
          layer: layer.id,
          properties: {...properties},
          geometry,
        })),
    layers,
  );
}

/** The distinct values of one property among what is drawn, sorted. */
export async function renderedValues(
  page: Page,
  layers: RegExp,
  property: string,
): Promise<unknown[]> {
  const values = (await rendered(page, layers)).map(
    ({properties}) => properties[property],
  );
  return [...new Set(values)].filter(value => value !== undefined).sort();
}

export function cameraOf(page: Page): Promise<LatLon & {zoom: number}> {
  return askMap(page, map => ({
    lat: map.getCenter().lat,
    lon: map.getCenter().lng,
    zoom: map.getZoom(),
  }));
}

export async function lookAt(
  page: Page,
  {lat, lon}: LatLon,
  zoom: number,
): Promise<void> {
  await askMap(page, (map, to) => void map.jumpTo(to), {
    center: {lat, lon},
    zoom,
  });
}

/** Where places lie, in points from the map's top left corner. */
export function pointsOf(
  page: Page,
  places: LatLon[],
): Promise<{x: number; y: number}[]> {
  return askMap(
    page,
    (map, all) =>
      all.map(({lat, lon}) => {
        const turns = Math.round((map.getCenter().lng - lon) / 360);
        const {x, y} = map.project([lon + 360 * turns, lat]);
        return {x, y};
      }),
    places.map(({lat, lon}) => ({lat, lon})),
  );
}

export async function tapMap(page: Page, place: LatLon): Promise<void> {
  const [position] = await pointsOf(page, [place]);
  await mapOf(page).click({position});
}

/** The colours on the screen at these places, as `#RRGGBB`. */
export async function coloursAt(
  page: Page,
  places: LatLon[],
): Promise<string[]> {
  const points = await pointsOf(page, places);
  const clip = (await mapOf(page).boundingBox())!;
  const {data, info} = await sharp(await page.screenshot({clip, scale: 'css'}))
    .raw()
    .toBuffer({resolveWithObject: true});
  return points.map(({x, y}) => {
    const start = (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
    return `#${data.toString('hex', start, start + 3).toUpperCase()}`;
  });
}
