import {askMap} from './map';

export const MARKERS = /^markers\/dot/;
export const row = (scope, name) =>
  scope.getByRole('button', {name: new RegExp(`^${name}`)});
export const card = (page, name) => page.getByRole('group', {name});

/** The opacity and width of each trail layer that has drawn something of this person. */
export function strokesOf(page, userId) {
  return askMap(
    page,
    (map, id) =>
      map
        .queryRenderedFeatures({filter: ['==', ['get', 'userId'], id]})
        .filter(({layer}) => layer.id.endsWith('/trail'))
        .map(({layer: {paint}, properties}) => ({
          opacity: paint['line-opacity'] ?? 1,
          width: paint['line-width'],
          colour: properties.colour,
        }))
        .sort((a, b) => a.width - b.width),
    userId,
  );
}
