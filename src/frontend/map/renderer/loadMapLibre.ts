import type * as MapLibre from 'maplibre-gl';
import {ICONS} from '../icons';

export type MapKit = {
  maplibre: typeof MapLibre;
  icons: [name: string, image: HTMLImageElement][];
};

let loading: Promise<MapKit> | undefined;
let failures = 0;

/** MapLibre is served beside the app, not in its bundle, so the first screen does not wait for it. */
export function loadMapLibre(): Promise<MapKit> {
  return (loading ??= load().catch(error => {
    loading = undefined;
    failures++;
    throw error;
  }));
}

async function load(): Promise<MapKit> {
  // A browser remembers a failed import for as long as its address is the same.
  const script = `/maplibre/maplibre-gl.mjs?attempt=${failures}`;
  const [maplibre, icons] = await Promise.all([
    import(/* @metro-ignore */ script) as Promise<typeof MapLibre>,
    Promise.all(Object.entries(ICONS).map(loadIcon)),
    loadStylesheet('/maplibre/maplibre-gl.css'),
  ]);
  return {maplibre, icons};
}

async function loadIcon([name, asset]: [string, unknown]): Promise<
  MapKit['icons'][number]
> {
  const image = new Image();
  // On the web, Metro turns an imported picture into its address and size.
  image.src = (asset as {uri: string}).uri;
  await image.decode();
  return [name, image];
}

function loadStylesheet(href: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    const link = document.createElement('link');
    document.head.append(
      Object.assign(link, {rel: 'stylesheet', href, onload, onerror}),
    );
  });
}
