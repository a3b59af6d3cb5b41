import * as v from 'valibot';
import {Count, Id, Lat, Lon, oneOf, Time, typedText} from './fields';

export const CLUE_KINDS = ['sighting', 'clue', 'found', 'comment'] as const;
export type ClueKind = (typeof CLUE_KINDS)[number];

export const Clue = v.object({
  id: Id,
  alertId: Id,
  /** Null once the author has deleted their account. */
  authorId: v.nullable(Id),
  authorName: v.string(),
  /** For the alert's creator alone. */
  authorContact: v.optional(v.nullable(v.string())),
  kind: v.picklist(CLUE_KINDS),
  note: v.string(),
  photoRef: v.nullable(Id),
  lat: Lat,
  lon: Lon,
  createdAt: Time,
  reportCount: Count,
  removed: v.boolean(),
});
export type Clue = v.InferOutput<typeof Clue>;

export const NewClue = v.object({
  id: v.optional(Id),
  alertId: Id,
  kind: oneOf('The kind', CLUE_KINDS),
  note: typedText('The note', 'clueNote'),
  lat: Lat,
  lon: Lon,
  photoRef: v.nullish(Id),
  createdAt: v.optional(Time),
});
export type NewClue = v.InferOutput<typeof NewClue>;

/** `PATCH /clues/:id`: a clue goes ahead of its photo, which its author adds once uploaded. */
export const CluePhoto = v.object({photoRef: Id});
export type CluePhoto = v.InferOutput<typeof CluePhoto>;
