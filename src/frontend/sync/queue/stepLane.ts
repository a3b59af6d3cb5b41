import * as v from 'valibot';
import {toIso} from '../../../common/time';
import {readStored, writeStored} from '../storage';
import {type LaneOptions, refusalOf} from './lane';

const Step = v.object({
  kind: v.picklist(['join', 'leave']),
  alertId: v.string(),
  participationId: v.string(),
  at: v.number(),
});
export type Step = v.InferOutput<typeof Step>;

export type StepLane = {
  add(step: Step): void;
  /** The Joins that the server has yet to acknowledge. */
  waitingJoins(): Step[];
  drain(): Promise<void>;
};

/** Joins and Leaves, sent strictly in the order in which they were made. */
export function createStepLane(
  options: LaneOptions & {onJoined(): void},
): StepLane {
  const {storage, api, onRefused, onJoined} = options;
  const turnOf = (key: string) => parseInt(key, 10);

  function waiting(): {key: string; step: Step}[] {
    return storage
      .getAllKeys()
      .sort((a, b) => turnOf(a) - turnOf(b))
      .flatMap(key => {
        const step = readStored(storage, key, Step);
        return step ? {key, step} : [];
      });
  }

  function post({kind, alertId, participationId, at}: Step) {
    const who = kind === 'join' ? {id: participationId} : {participationId};
    return api.post(`/alerts/${alertId}/${kind}`, {...who, at: toIso(at)});
  }

  return {
    add(step) {
      const turn = Math.max(0, ...storage.getAllKeys().map(turnOf)) + 1;
      const key = `${turn}/${step.kind}/${step.participationId}`;
      writeStored(storage, key, step);
    },
    waitingJoins: () =>
      waiting()
        .map(({step}) => step)
        .filter(step => step.kind === 'join'),
    async drain() {
      for (const {key, step} of waiting()) {
        const refusal = await refusalOf(post(step));
        const {at, ...about} = step;
        if (refusal) onRefused({...about, ...refusal});
        storage.remove(key);
        if (step.kind === 'join' && !refusal) onJoined();
      }
    },
  };
}
