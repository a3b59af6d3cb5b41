import {toIso} from '../../../src/common/time';

export function gpxOf(body) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

export function pointOf({lat, lon, at}, extra = '') {
  return `<trkpt lat="${lat}" lon="${lon}"><time>${toIso(at)}</time>${extra}</trkpt>`;
}

export function trackOf(...segments) {
  return `<trk>${segments.map(points => `<trkseg>${points}</trkseg>`).join('')}</trk>`;
}

/** A file with one track for each list of fixes. */
export function gpxOfWalks(...walks) {
  const withAccuracy = fix =>
    pointOf(fix, `<extensions><hAcc>${fix.accuracyM}</hAcc></extensions>`);
  return gpxOf(
    walks.map(fixes => trackOf(fixes.map(withAccuracy).join('\n'))).join('\n'),
  );
}
