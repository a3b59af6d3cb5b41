import {offsetBy} from '../../src/common/geo';
import {PIN} from '../../src/common/testing/walks';
import {button, expect, toGeolocation} from './test';

/**
 * For `prepare`. Lets a test move the page's clock, which Playwright's own does not
 * do for the times of fixes, and notes what the page asks of the device.
 */
export function watchDevice(page) {
  return page.context().addInitScript(() => {
    const aheadMs = () => Number(localStorage.getItem('test-ahead-ms'));
    const realNow = Date.now;
    Date.now = () => realNow() + aheadMs();

    const device = {
      watches: 0,
      asked: 0,
      wakeLocks: 0,
      vibrations: 0,
      heard: 0,
    };
    window.device = device;
    const {geolocation} = navigator;
    const real = Object.getPrototypeOf(geolocation);
    // A position keeps the time that it had when the page was first given it.
    const times = new Map();
    const timed =
      listener =>
      ({coords, timestamp}) => {
        if (!times.has(timestamp)) times.set(timestamp, timestamp + aheadMs());
        listener({coords, timestamp: times.get(timestamp)});
      };
    geolocation.getCurrentPosition = (listener, ...rest) => {
      device.asked++;
      real.getCurrentPosition.call(geolocation, timed(listener), ...rest);
    };
    geolocation.watchPosition = (listener, ...rest) => {
      device.watches++;
      const counted = position => {
        timed(listener)(position);
        device.heard++;
      };
      return real.watchPosition.call(geolocation, counted, ...rest);
    };
    geolocation.clearWatch = id => {
      device.watches--;
      real.clearWatch.call(geolocation, id);
    };
    // A headless browser has neither a screen nor a motor.
    navigator.wakeLock.request = async () => {
      device.wakeLocks++;
      return Object.assign(new EventTarget(), {
        release: async () => void device.wakeLocks--,
      });
    };
    navigator.vibrate = () => Boolean(++device.vibrations);
  });
}

export const deviceOf = page => page.evaluate(() => window.device);

/** Walks a page that was prepared with `watchDevice`, moving its clock and the server's together. */
export function createWalker(server, page, eastM = 0) {
  async function wait(seconds) {
    server.clock.advance(seconds * 1000);
    await page.evaluate(ms => {
      const aheadMs = Number(localStorage.getItem('test-ahead-ms'));
      localStorage.setItem('test-ahead-ms', String(aheadMs + ms));
    }, seconds * 1000);
  }

  /** One fix, so many metres east of the pin and 10 s after the last. */
  async function report(toEastM, accuracyM = 5) {
    eastM = toEastM;
    await expect.poll(async () => (await deviceOf(page)).watches).toBe(1);
    await wait(10);
    const {heard} = await deviceOf(page);
    const place = {...offsetBy(PIN, eastM, 0), accuracyM};
    await page.context().setGeolocation(toGeolocation(place));
    await page.waitForFunction(before => window.device.heard > before, heard, {
      polling: 20,
    });
  }

  return {
    wait,
    report,
    async join(choice = 'Start my trail here') {
      await button(page, 'Join Search').click();
      await button(page, choice).click();
      await expect(button(page, 'Leave Search')).toBeVisible();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    async walkTo(toEastM) {
      while (eastM !== toEastM) {
        await report(eastM + Math.max(-20, Math.min(20, toEastM - eastM)));
      }
    },
    async stand(seconds, accuracyM) {
      for (let second = 0; second < seconds; second += 10) {
        await report(eastM, accuracyM);
      }
    },
  };
}
