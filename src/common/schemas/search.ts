import * as v from 'valibot';
import {Alert} from './alert';
import {Clue} from './clue';
import {Count} from './fields';
import {Participation} from './tracking';

/** `GET /alerts/:id`: everything on a search's map except its trails. */
export const Search = v.object({
  alert: Alert,
  participations: v.array(Participation),
  clues: v.array(Clue),
  searcherCount: Count,
});
export type Search = v.InferOutput<typeof Search>;
