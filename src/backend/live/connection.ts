import type {FastifyRequest} from 'fastify';
import type {WebSocket} from 'ws';
import type {LiveEvent} from '../../common/schemas/live';

/** A watcher this far behind has stopped reading. It can catch up from the log. */
export const MAX_UNSENT_BYTES = 1024 * 1024;

export function toFrame(events: LiveEvent[]): Buffer {
  return Buffer.from(JSON.stringify(events));
}

/** One signed-in socket. */
export class Connection {
  readonly userId: string;
  readonly session: FastifyRequest['session'];
  /** The searches that it subscribes to. */
  readonly alertIds = new Set<string>();
  private readonly noticeIds = new Set<string>();
  private readonly awaitedPongs = new Map<string, () => void>();
  private pingCount = 0;

  constructor(
    readonly socket: WebSocket,
    request: FastifyRequest,
  ) {
    this.userId = request.user.id;
    this.session = request.session;
    socket.on('pong', data => {
      // A peer may answer only the latest of several pings.
      if (!this.awaitedPongs.has(String(data))) return;
      for (const [ping, onRead] of this.awaitedPongs) {
        this.awaitedPongs.delete(ping);
        onRead();
        if (ping === String(data)) break;
      }
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  write(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(frame, {binary: false});
  }

  send(event: LiveEvent): void {
    this.write(toFrame([event]));
  }

  /** For news that may come both as a subscriber and as a participant. */
  sendOnce(noticeId: string, event: LiveEvent): void {
    if (this.noticeIds.has(noticeId)) return;
    this.noticeIds.add(noticeId);
    this.send(event);
  }

  /** Calls back when the peer has read all that was sent so far, which its pong proves. */
  whenRead(onRead: () => void): void {
    const ping = String(this.pingCount++);
    this.awaitedPongs.set(ping, onRead);
    this.socket.ping(ping);
  }
}
