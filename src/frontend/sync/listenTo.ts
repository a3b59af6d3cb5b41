import type {EventEmitter} from 'eventemitter3';

/** Adds several listeners at once, and returns what removes them all. */
export function listenTo<Events extends Record<string, unknown[]>>(
  emitter: EventEmitter<Events>,
  listeners: {[Name in keyof Events]?: (...args: Events[Name]) => unknown},
): () => void {
  const untyped = emitter as unknown as EventEmitter;
  const entries = Object.entries(listeners);
  for (const [name, listener] of entries) untyped.on(name, listener);
  return () => {
    for (const [name, listener] of entries) untyped.off(name, listener);
  };
}
