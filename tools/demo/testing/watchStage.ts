import {onTestFinished} from 'vitest';
import {signUp} from '../../../src/backend/testing/testUser';
import {openStage} from '../stage';

/** Opens a stage for one test, with a guest who looks at its first search. */
export async function watchStage(searches, options = {}) {
  const stage = await openStage(searches, {
    ...options,
    env: {LOG_LEVEL: 'error', ...options.env},
  });
  onTestFinished(stage.close);
  const viewer = await signUp(stage.url, 'Viewer');
  const {id} = stage.searches[0].alert;
  return {
    stage,
    viewer,
    search: () => viewer.get(`/alerts/${id}`),
    trails: () => viewer.trails(id),
  };
}
