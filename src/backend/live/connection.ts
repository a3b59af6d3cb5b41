import type {Socket} from 'node:net';
import type {FastifyRequest} from 'fastify';
import {WebSocket} from 'ws';
import type {LiveEvent} from '../../common/schemas/live';
import {toFrame} from './frame';
import {CLOSE_OVER_LIMIT, LIVE_LIMITS} from './limits';

/** One signed-in socket. */
export class Connection {
  readonly userId: string;
  readonly session: FastifyRequest['session'];
  /** The searches that it subscribes to. */
  readonly alertIds = new Set<string>();
  private readonly link: Socket;
  private readonly noticeIds = new Set<string>();
  private readonly awaitedPongs = new Map<string, () => void>();
  private pingCount = 0;
  private framesThisBeat = 0;
  private silentBeats = 0;

  constructor(
    readonly socket: WebSocket,
    request: FastifyRequest,
  ) {
    this.userId = request.user.id;
    this.session = request.session;
    this.link = request.socket;
    socket.on('message', () => this.countFrame());
    socket.on('ping', () => this.countFrame());
    socket.on('pong', data => this.onPong(String(data)));
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Goes straight to the link, which is safe while ws compresses nothing and so queues nothing. */
  write(frame: Buffer): void {
    if (!this.isOpen) return;
    const isKeepingUp = this.link.write(frame);
    if (!isKeepingUp && this.link.writableLength > LIVE_LIMITS.unsentBytes) {
      this.socket.terminate();
    }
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

  closeOverLimit(message: string): void {
    this.send({type: 'error', code: 'rate_limited', message});
    this.socket.close(CLOSE_OVER_LIMIT);
  }

  /** A phone in a pocket runs no timers, but its system still answers a ping. */
  beat(): void {
    this.framesThisBeat = 0;
    if (this.silentBeats === 1) this.socket.ping();
    if (this.silentBeats === 2) this.socket.terminate();
    this.silentBeats++;
  }

  private countFrame() {
    this.silentBeats = 0;
    if (++this.framesThisBeat === LIVE_LIMITS.framesPerBeat + 1) {
      this.closeOverLimit('Too many messages.');
    }
  }

  private onPong(answered: string) {
    this.silentBeats = 0;
    if (!this.awaitedPongs.has(answered)) return;
    // A peer may answer only the latest of several pings.
    for (const [ping, onRead] of this.awaitedPongs) {
      this.awaitedPongs.delete(ping);
      onRead();
      if (ping === answered) break;
    }
  }
}
