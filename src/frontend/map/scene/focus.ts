import type {Feature} from 'geojson';
import {indexAt} from '../../../common/trails/bisect';
import {
  trailLines,
  type Trail,
  type Vertex,
} from '../../../common/trails/trail';
import {createSource, type Source} from './source';
import {linesFeature} from './tracks';

const MAX_TIP_VERTICES = 50;

/** Someone whose whole trail is brought forward: the viewer, or the person selected. */
export type Subject = {userId: string; colour: string; trails: Trail[]};

type Part = {
  trail: Trail;
  properties: {userId: string; colour: string};
  /** The body has the vertices `from` up to `split`, and the tip has the rest. */
  from: number;
  split: number;
  /** Vertices are replaced, never edited, so these two tell what has changed. */
  bodyEnd: Vertex | undefined;
  tipEnd: Vertex | undefined;
};

export type Focus = {
  sources: Source[];
  update(subjects: Subject[], since: number): void;
};

function draw({trail, properties}: Part, from: number, to?: number): Feature[] {
  const lines = trailLines(trail, from, to).map(line => line.positions);
  return lines.length > 0 ? [linesFeature(lines, properties)] : [];
}

/** Whole trails above the others, each as a body that seldom changes and a short tip. */
export function createFocus(): Focus {
  const body = createSource('focus');
  const tip = createSource('focus-tip');
  let parts: Part[] = [];

  function isBodyCurrent(part: Part, next: Part | undefined): boolean {
    const {vertices} = part.trail;
    return (
      part.trail === next?.trail &&
      part.from === next.from &&
      part.bodyEnd === vertices[part.split - 1] &&
      vertices.length - part.split <= MAX_TIP_VERTICES
    );
  }

  return {
    sources: [body, tip],

    update(subjects, since) {
      const next = subjects.flatMap(({trails, ...properties}) =>
        trails.map((trail): Part => {
          const {vertices} = trail;
          const from = indexAt(vertices, since);
          const split = Math.max(from, vertices.length - 1);
          const bodyEnd = vertices[split - 1];
          return {trail, properties, from, split, bodyEnd, tipEnd: undefined};
        }),
      );
      const isStale =
        parts.length !== next.length ||
        parts.some((part, index) => !isBodyCurrent(part, next[index]));
      if (isStale) {
        parts = next;
        body.publish(parts.flatMap(part => draw(part, part.from, part.split)));
      }
      if (isStale || parts.some(p => p.tipEnd !== p.trail.vertices.at(-1))) {
        for (const part of parts) part.tipEnd = part.trail.vertices.at(-1);
        tip.publish(parts.flatMap(part => draw(part, part.split)));
      }
    },
  };
}
