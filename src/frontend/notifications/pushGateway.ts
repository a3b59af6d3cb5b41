import {EventEmitter} from 'eventemitter3';
import type {StoreApi} from 'zustand/vanilla';
import type {Client} from '../client';
import {listenTo} from '../sync/listenTo';
import {onClientMessage} from './clientMessages';
import type {Notifier, PushMessage} from './notifier';
import {CHANNEL_NAME} from './wording';

/** How notifications reach the user. A vendor's push service could stand behind it too. */
export type PushGateway = {
  /** Asks for permission. Gives the token that addresses this user, or null if denied. */
  register(): Promise<string | null>;
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** A tap made before there is a handler, as on a cold start, waits for the first. */
  onOpen(handler: (alertId: string) => void): () => void;
};

/** Shows what the signed-in client hears as the device's own notifications. */
export function createSocketPushGateway(
  session: Pick<StoreApi<{client: Client | null}>, 'getState' | 'subscribe'>,
  notifier: Notifier,
): PushGateway {
  const events = new EventEmitter<{receive: [PushMessage]; open: [string]}>();
  let heldTap: string | null = null;
  let stopListening: (() => void) | undefined;

  async function show(message: PushMessage) {
    if ((await notifier.permission()) !== 'granted') return;
    await notifier.show(message, CHANNEL_NAME);
  }

  function listen({client}: {client: Client | null}) {
    stopListening?.();
    if (!client) return;
    stopListening = onClientMessage(client, message => {
      events.emit('receive', message);
      // Chrome on Android grants the permission, then throws. The banner remains.
      show(message).catch(() => {});
    });
  }

  listen(session.getState());
  session.subscribe(listen);
  notifier.onTap(alertId => {
    if (!events.emit('open', alertId)) heldTap = alertId;
  });

  return {
    async register() {
      if ((await notifier.ask()) !== 'granted') return null;
      // The server finds a user's sockets by their account.
      return session.getState().client?.userId ?? null;
    },
    onReceive: receive => listenTo(events, {receive}),
    onOpen(open) {
      const alertId = heldTap;
      heldTap = null;
      if (alertId) open(alertId);
      return listenTo(events, {open});
    },
  };
}
