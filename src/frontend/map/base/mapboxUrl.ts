const API = 'https://api.mapbox.com';

/** It shows footpaths and tracks, which the street style leaves out. */
export const MAPBOX_STYLE = 'mapbox://styles/mapbox/outdoors-v12';

const PATHS: [RegExp, string][] = [
  [/^mapbox:\/\/styles\/(.+)$/, '/styles/v1/$1'],
  [/^mapbox:\/\/fonts\/(.+)$/, '/fonts/v1/$1'],
  [
    /^mapbox:\/\/sprites\/(.+?)((?:@\dx)?\.(?:json|png))$/,
    '/styles/v1/$1/sprite$2',
  ],
  [/^mapbox:\/\/(.+)$/, '/v4/$1.json?secure'],
];

/** Turns a `mapbox://` address into its HTTPS one. No other address is given the token. */
export function resolveMapboxUrl(url: string, token: string | null): string {
  const rule = PATHS.find(([pattern]) => pattern.test(url));
  if (!rule || !token) return url;
  const path = url.replace(...rule);
  return `${API}${path}${path.includes('?') ? '&' : '?'}access_token=${token}`;
}
