import type {Notifier, NotifyPermission} from '../notifications/notifier';

const PERMISSIONS = {
  granted: 'granted',
  default: 'unasked',
  denied: 'blocked',
} as const;

/** Safari on an iPhone has none. */
const isSupported = 'Notification' in window;

let onTap: ((alertId: string) => void) | undefined;

async function permission(): Promise<NotifyPermission> {
  return isSupported ? PERMISSIONS[Notification.permission] : 'blocked';
}

export const notifier: Notifier = {
  permission,

  async ask() {
    if (isSupported) await Notification.requestPermission();
    return permission();
  },

  async show({id, title, body, alertId}) {
    // The tag makes one notification of what every open tab shows.
    const shown = new Notification(title, {body, tag: `${id}/${title}`});
    shown.onclick = () => {
      window.focus();
      shown.close();
      if (alertId) onTap?.(alertId);
    };
  },

  onTap(handler) {
    onTap = handler;
  },
};
