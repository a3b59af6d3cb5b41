import type {Participation} from '../../../common/schemas/tracking';
import type {TrailPoint} from '../../../common/tracking/trace';
import {
  createTrail,
  patchTrail,
  type Trail,
} from '../../../common/trails/trail';
import {OWN_TRAIL_COLOUR} from './colours';
import type {Subject} from './focus';
import {describeMember, groupMembers, type Member, type Person} from './people';
import type {Track} from './tracks';

/** What this device has recorded, sent or not. */
export type OwnTrail = readonly {
  participationId: string;
  points: readonly TrailPoint[];
}[];

export type Roster = {
  tracks: ReadonlyMap<number, Track>;
  track(slot: number): Track;
  /** Returns the tracks that gained, lost or changed their owner. */
  setParticipations(participations: readonly Participation[]): Track[];
  setOwnTrail(own: OwnTrail): void;
  /** Notes that a person's trail has changed. */
  touch(userId: string | undefined): void;
  /** Everyone, the same array until someone changes. Those who have are passed to `onChange`. */
  people(onChange: (person: Person, trail: Trail) => void): Person[];
  has(userId: string): boolean;
  subject(userId: string): Subject;
};

/** Who is in the search, and which trails are whose. */
export function createRoster(viewerId: string | null, nearLon: number): Roster {
  const tracks = new Map<number, Track>();
  const recorded = new Map<string, Trail>();
  const described = new Map<string, Person>();
  let members = new Map<string, Member>();
  let people: Person[] | null = null;

  function track(slot: number): Track {
    let held = tracks.get(slot);
    if (!held) tracks.set(slot, (held = {trail: createTrail(nearLon)}));
    return held;
  }

  /** The device's own record is ahead of the server's, unless it was made on another. */
  function trailOf({id, slot}: Participation): Trail {
    const own = recorded.get(id);
    const {trail} = track(slot);
    return own && own.points.length >= trail.points.length ? own : trail;
  }

  function subject(userId: string): Subject {
    const {participations = [], colour = OWN_TRAIL_COLOUR} =
      members.get(userId) ?? {};
    const trails = participations.map(trailOf);
    if (userId === viewerId) {
      // A Join made offline is not among the participations yet.
      recorded.forEach((trail, id) => {
        if (!participations.some(each => each.id === id)) trails.push(trail);
      });
    }
    return {userId, colour, trails};
  }

  function touch(userId: string | null | undefined): void {
    if (userId && described.delete(userId)) people = null;
  }

  return {
    tracks,
    track,
    touch,
    subject,
    has: userId => members.has(userId),

    setParticipations(participations) {
      const old = members;
      const owners = new Map<Track, Member>();
      members = new Map();
      for (const member of groupMembers(participations, viewerId)) {
        members.set(member.userId, member);
        for (const {slot} of member.participations) {
          owners.set(track(slot), member);
        }
        if (old.get(member.userId)?.current !== member.current) {
          touch(member.userId);
        }
      }
      people = null;
      return [...tracks.values()].filter(each => {
        const owner = owners.get(each);
        // The viewer's line is drawn in black, apart from the coloured ones.
        const colour = owner?.isViewer ? undefined : owner?.colour;
        if (each.userId === owner?.userId && each.colour === colour) {
          return false;
        }
        Object.assign(each, {userId: owner?.userId, colour});
        touch(owner?.userId);
        return true;
      });
    },

    setOwnTrail(own) {
      const held = new Map(recorded);
      recorded.clear();
      for (const {participationId, points} of own) {
        const trail = held.get(participationId) ?? createTrail(nearLon);
        // A change to the past makes new points of all that follow it.
        const count = trail.points.length;
        const from = trail.points.at(-1) === points[count - 1] ? count : 0;
        patchTrail(trail, from, points.slice(from));
        recorded.set(participationId, trail);
      }
      touch(viewerId);
    },

    people(onChange) {
      return (people ??= Array.from(members.values(), member => {
        let person = described.get(member.userId);
        if (!person) {
          const trail = trailOf(member.current);
          person = describeMember(member, trail, subject(member.userId).trails);
          described.set(member.userId, person);
          onChange(person, trail);
        }
        return person;
      }));
    },
  };
}
