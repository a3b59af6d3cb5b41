import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

/** The tile layers that the style draws, each served as one GeoJSON source. */
export const SOURCES = ['landuse', 'water', 'building', 'road', 'road_label'];

const CREDIT =
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>';

function ofClass(...classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

function area(
  source: string,
  colour: string,
): Extract<LayerSpecification, {type: 'fill'}> {
  return {id: source, type: 'fill', source, paint: {'fill-color': colour}};
}

/** Narrower than the real road, so that walked ground shows on both sides of it. */
function road(
  id: string,
  classes: string[],
  width: number,
): LayerSpecification {
  return {
    id: `road-${id}`,
    type: 'line',
    source: 'road',
    filter: [
      'all',
      ofClass(...classes),
      ['!=', ['get', 'structure'], 'tunnel'],
    ],
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': '#FFFFFF',
      'line-width': [
        'interpolate',
        ['exponential', 1.7],
        ['zoom'],
        13,
        width / 2,
        18,
        width * 6,
      ],
    },
  };
}

/** Land first and roads after: the app slots walked ground in below the first `road` layer. */
export function streetStyle(baseUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(
      SOURCES.map(name => [
        name,
        {
          type: 'geojson',
          data: `${baseUrl}/${name}.geojson`,
          attribution: CREDIT,
        },
      ]),
    ),
    layers: [
      {id: 'land', type: 'background', paint: {'background-color': '#EFECE4'}},
      {
        ...area('landuse', '#D5E6C7'),
        filter: ofClass('park', 'grass', 'wood', 'pitch'),
      },
      area('water', '#BFDCEC'),
      {...area('building', '#E6E2D8'), minzoom: 15.5},
      road('path', ['path', 'track', 'service'], 0.6),
      road('street', ['street', 'street_limited', 'link'], 1.6),
      road('main', ['primary', 'secondary', 'tertiary'], 2.2),
      {
        id: 'road-name',
        type: 'symbol',
        source: 'road_label',
        minzoom: 15.5,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': 11,
        },
        paint: {
          'text-color': '#5F5B52',
          'text-halo-color': '#FFFFFF',
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}
