import * as v from 'valibot';
import type {Fix} from '../../common/tracking/fix';
import {traceFixes, type Trace} from '../../common/tracking/trace';
import {createTrail, patchTrail} from '../../common/trails/trail';
import {readStored, writeStored, type KeyValueStore} from '../sync/storage';
import {StoredFix} from './sampler';

/** Saving a fix rewrites one page, so it costs the same however long the walk. */
const FIXES_PER_PAGE = 25;
const Page = v.array(StoredFix);

/** One participation's part of the searcher's own trail, judged as the server will judge it. */
export class OwnLeg {
  /** Appended to in place; replaced when a late fix changes the past. */
  trail = createTrail(0);
  trace: Trace | null = null;
  /** In time order, where the pages are in order of arrival. */
  private fixes: Fix[] = [];
  private savedCount = 0;

  constructor(
    readonly participationId: string,
    private readonly storage: KeyValueStore,
  ) {
    this.catchUp();
  }

  /** Takes in what is saved but not yet held: another tab may have recorded it. */
  catchUp(): void {
    for (;;) {
      const unseen = this.lastPage().slice(this.savedCount % FIXES_PER_PAGE);
      if (unseen.length === 0) return;
      for (const fix of unseen) this.hold(fix);
    }
  }

  add(fix: Fix): void {
    writeStored(this.storage, this.lastPageKey(), [...this.lastPage(), fix]);
    this.hold(fix);
  }

  private lastPageKey(): string {
    return String(Math.floor(this.savedCount / FIXES_PER_PAGE));
  }

  private lastPage(): Fix[] {
    return readStored(this.storage, this.lastPageKey(), Page) ?? [];
  }

  private hold(fix: Fix): void {
    this.savedCount++;
    const index = this.fixes.findLastIndex(other => other.at <= fix.at) + 1;
    if (this.fixes[index - 1]?.at === fix.at) return;
    this.fixes.splice(index, 0, fix);
    const isLate = index < this.fixes.length - 1;
    const {points, trace} = isLate
      ? traceFixes(this.fixes)
      : traceFixes([fix], this.trace);
    if (isLate || this.fixes.length === 1) this.trail = createTrail(fix.lon);
    patchTrail(this.trail, this.trail.points.length, points);
    this.trace = trace;
  }
}
