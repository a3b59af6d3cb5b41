import {Sender} from 'ws';
import type {LiveEvent} from '../../common/schemas/live';

const TEXT_OPCODE = 1;

/** The very bytes for the wire, so that one frame serves any number of sockets. */
export function toFrame(events: LiveEvent[]): Buffer {
  const text = Buffer.from(JSON.stringify(events));
  return Buffer.concat(Sender.frame(text, {fin: true, opcode: TEXT_OPCODE}));
}
