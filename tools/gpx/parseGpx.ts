import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {DateTime} from 'luxon';
import * as v from 'valibot';
import {Lat, Lon} from '../../src/common/schemas/fields';
import type {Reading} from '../../src/common/tracking/fix';

/** An assumption: the error of a point that states none, and of each unit of `<hdop>`. */
const ASSUMED_ACCURACY_M = 5;

/** Where OpenTracks and Apple Health put a point's accuracy in metres. */
const ACCURACY_TAGS = ['accuracy_horizontal', 'hAcc'];

/** One `<trk>`: its timed points, oldest first. Never empty. */
export type Track = Reading[];

/** Its message is the cause, fit to show. */
export class GpxError extends Error {}

type Element = {[name: string]: (Element | string)[] | undefined};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: () => true,
});

function children(parent: Element, name: string): Element[] {
  return (parent[name] ?? []).filter(child => typeof child !== 'string');
}

function text(parent: Element, name: string): string {
  return parent[name]?.find(child => typeof child === 'string') ?? '';
}

/** The text of the first `name` at any depth, since apps nest their extensions differently. */
function deepText(parent: Element, name: string): string {
  return Object.keys(parent)
    .flatMap(key => children(parent, key))
    .reduce(
      (found, child) => found || deepText(child, name),
      text(parent, name),
    );
}

function toNumber(name: string, value: string): number {
  const number = value === '' ? NaN : Number(value);
  if (!Number.isFinite(number)) {
    throw new GpxError(`${name} "${value}" is not a number like 12.5`);
  }
  return number;
}

function toDegrees(point: Element, name: string, range: typeof Lat): number {
  const degrees = toNumber(name, text(point, name));
  if (!v.is(range, degrees)) {
    throw new GpxError(`${name} "${degrees}" is out of range`);
  }
  return degrees;
}

function toMs(time: string): number {
  // GPX times are UTC unless they say otherwise. Without a date, Luxon would take today's.
  const parsed = DateTime.fromISO(time, {zone: 'utc'});
  if (!parsed.isValid || !time.includes('T')) {
    throw new GpxError(`time "${time}" is not like 2027-01-06T09:30:00Z`);
  }
  return parsed.toMillis();
}

function accuracyOf(point: Element): number {
  for (const tag of ACCURACY_TAGS) {
    const stated = deepText(point, tag);
    if (stated) return toNumber(tag, stated);
  }
  // Loggers write an hdop of 0 when they have none.
  const hdop = toNumber('hdop', text(point, 'hdop') || '0');
  return (hdop || 1) * ASSUMED_ACCURACY_M;
}

function readTrack(track: Element, trackIndex: number): Reading[] {
  return children(track, 'trkseg')
    .flatMap(segment => children(segment, 'trkpt'))
    .flatMap((point, index) => {
      const time = text(point, 'time');
      if (!time) return [];
      try {
        return {
          lat: toDegrees(point, 'lat', Lat),
          lon: toDegrees(point, 'lon', Lon),
          accuracyM: accuracyOf(point),
          at: toMs(time),
        };
      } catch (error) {
        if (!(error instanceof GpxError)) throw error;
        const where = `track ${trackIndex + 1}, point ${index + 1}`;
        throw new GpxError(`${where}: ${error.message}`);
      }
    })
    .sort((a, b) => a.at - b.at);
}

/** Points without a time are left out, as are routes and waypoints: nobody is known to have walked them. */
export function parseGpx(xml: string): Track[] {
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) {
    const {line, msg} = verdict.err;
    throw new GpxError(`not XML (line ${line}: ${msg})`);
  }
  const document: Element = parser.parse(xml);
  if (!document.gpx) throw new GpxError('not GPX (it has no <gpx> element)');
  const tracks = children(document, 'gpx')
    .flatMap(gpx => children(gpx, 'trk'))
    .map(readTrack)
    .filter(track => track.length > 0);
  if (tracks.length === 0) throw new GpxError('no timed track points');
  return tracks;
}
