import {createStore} from 'zustand/vanilla';
import {appSession} from '../appSession';
import {notifier} from '../platform/push';
import type {PushMessage} from './notifier';
import {createSocketPushGateway} from './pushGateway';

/** At module level, so that a search's end is announced with no screen mounted. */
export const appPush = createSocketPushGateway(appSession, notifier);

/** The messages not yet opened or dismissed, latest first. */
export const unreadMessages = createStore<PushMessage[]>(() => []);

export function dismissMessage(id: string): void {
  unreadMessages.setState(all => all.filter(other => other.id !== id), true);
}

appPush.onReceive(message => {
  dismissMessage(message.id);
  unreadMessages.setState(all => [message, ...all], true);
});

appSession.subscribe(({client}, before) => {
  if (client !== before.client) unreadMessages.setState([], true);
});
