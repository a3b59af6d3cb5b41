import {SECOND_MS} from '../../../common/time';
import type {Scene} from './types';

export const UPDATE_MS = SECOND_MS;
export const FRAMES_PER_UPDATE = 10;

/** Keeps a scene going until the returned function is called. */
export function runScene(scene: Scene): () => void {
  let frame = 0;
  let slice: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    slice = scene.catchUp() ? setTimeout(catchUp, 0) : undefined;
  }

  function tick(): void {
    if (frame++ % FRAMES_PER_UPDATE === 0) scene.update();
    else scene.animate();
    if (slice === undefined) catchUp();
  }

  tick();
  const timer = setInterval(tick, UPDATE_MS / FRAMES_PER_UPDATE);
  return () => {
    clearInterval(timer);
    clearTimeout(slice);
  };
}
