import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {SWATH_M} from '../../../common/ground/swath';
import type {Clock} from '../../../common/time';
import {countKept} from '../../../common/trails/trail';
import {markerSizeFor} from '../layers/markers';
import {nextDrawnTrails, type DrawnTrails} from './drawnTrails';
import {createFigures} from './figures';
import {createFocus} from './focus';
import {createLines} from './lines';
import {createMarkers, type View} from './markers';
import {createOverlays} from './overlays';
import {createRoster} from './roster';
import {horizonAt, SLIDE_MS, type TimeWindow} from './timeWindow';
import type {Scene, SceneAlert, SceneSummary} from './types';

type Options = {alert: SceneAlert; viewerId: string | null; now: Clock};

/** Turns a search into map sources and figures, redoing only what each change touches. */
export function createScene({alert, viewerId, now}: Options): Scene {
  const roster = createRoster(viewerId, alert.lon);
  const lines = createLines(roster.tracks);
  const focus = createFocus();
  const markers = createMarkers(alert.lon);
  const overlays = createOverlays({
    history: lines.historySources,
    recent: lines.recentSources,
    focus: focus.sources,
    markers: markers.source,
  });
  const summary = createStore<SceneSummary>(() => ({
    walkedFraction: 0,
    isCounting: false,
    gaps: [],
    people: [],
    trailsDrawn: 0,
    trailsTotal: 0,
  }));

  const newFigures = () => createFigures(alert, SWATH_M[alert.category]);
  let figures = newFigures();
  let trails: DrawnTrails = {total: 0, drawn: null};
  let window: TimeWindow = null;
  let since = 0;
  let selectedId: string | null = null;
  let isMotionReduced = false;
  let view: View | null = null;
  let heldParticipations: unknown = null;

  function publish(changes: Partial<SceneSummary>): void {
    const next = {...summary.getState(), ...changes};
    if (!shallow(summary.getState(), next)) summary.setState(next, true);
  }

  function countGround() {
    const all = Array.from(roster.tracks.values(), ({trail}) => trail);
    return figures.update(all, since);
  }

  function update(): void {
    const isEnded = alert.status !== 'open';
    // An ended search is frozen at its end, and time windows count back from there.
    const time =
      isEnded && alert.resolvedAt ? Date.parse(alert.resolvedAt) : now();
    const horizon = horizonAt(time, window);
    // Counting afresh starts from nothing walked, so it never overstates.
    if (horizon.since < since || horizon.since > since + SLIDE_MS) {
      figures = newFigures();
    }
    since = horizon.since;

    const mayGlide = !isEnded && !isMotionReduced;
    const people = roster.people((person, trail) =>
      markers.move(person, trail, mayGlide, now()),
    );
    if (!mayGlide) markers.settle();
    markers.update(now());
    lines.update(horizon);

    const viewer = viewerId === null ? null : roster.subject(viewerId);
    const subjects = viewer ? [viewer] : [];
    if (selectedId !== null && selectedId !== viewerId) {
      subjects.push(roster.subject(selectedId));
    }
    focus.update(subjects, since);

    trails = nextDrawnTrails(trails, roster.tracks, viewer, since, time);
    overlays.restyle({
      lat: alert.lat,
      swathM: SWATH_M[alert.category],
      drawn: trails.drawn,
      viewerId,
      selectedId,
      isEnded,
      markerPx: markerSizeFor(people.length),
    });
    publish({
      ...countGround(),
      people,
      trailsDrawn: trails.drawn?.size ?? trails.total,
      trailsTotal: trails.total,
    });
  }

  const scene: Scene = {
    overlays: overlays.store,
    summary,
    update,

    setSearch(search) {
      const old = alert;
      alert = search.alert;
      const groundKeys = ['lat', 'lon', 'radiusM', 'category'] as const;
      if (groundKeys.some(key => old[key] !== alert[key])) {
        figures = newFigures();
      }
      if (search.participations === heldParticipations) return;
      heldParticipations = search.participations;
      roster.setParticipations(search.participations).forEach(lines.invalidate);
      markers.keepOnly(roster.has);
    },

    apply(patches) {
      for (const {slot, from, points} of patches) {
        const track = roster.track(slot);
        const kept = countKept(track.trail, from, points);
        figures.takeBack(track.trail, kept);
        lines.patch(track, kept, from, points);
        roster.touch(track.userId);
      }
    },

    reset() {
      figures = newFigures();
      const slots = [...roster.tracks.keys()];
      scene.apply(slots.map(slot => ({slot, from: 0, points: []})));
    },

    setOwnTrail: roster.setOwnTrail,

    setWindow(next) {
      window = next;
      update();
    },

    select(userId) {
      selectedId = userId;
      update();
    },

    setReducedMotion(isReduced) {
      isMotionReduced = isReduced;
    },

    setView(next) {
      view = next;
    },

    animate() {
      if (view && !isMotionReduced) markers.animate(now(), view);
    },

    catchUp() {
      if (summary.getState().isCounting) publish(countGround());
      return summary.getState().isCounting;
    },
  };
  update();
  return scene;
}
