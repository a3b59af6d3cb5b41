import {onTestFinished} from 'vitest';
import {fixAt, walkEast} from '../../common/testing/walks';
import {toIso} from '../../common/time';
import {startTestServer} from './testServer';

export const NEAR_PIN = {lastCoarseLat: 37.77, lastCoarseLon: -122.45};

/** A server that lasts for one test, on which Ana has raised an alert and Ben has signed in. */
export async function startScene(options) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  const ana = await server.signUp('Ana');
  const ben = await server.signUp('Ben');
  const alert = await ana.raise({contact: '555 0100'});
  const path = `/alerts/${alert.id}`;
  return {server, clock: server.clock, ana, ben, alert, path};
}

/** Joins now. The walker's fixes are timed in seconds from that Join. */
export async function startWalker({clock, alert}, user, join = {}) {
  const start = join.at ?? clock.now();
  const joined = await user.join(alert.id, {...join, at: toIso(start)});
  return {
    ...joined,
    start,
    fix: (eastM, northM, seconds, options) =>
      fixAt(eastM, northM, seconds, {start, ...options}),
    east: (metres, options) => walkEast(metres, {start, ...options}),
    send: fixes => user.track(joined.id, fixes),
    /** Sets the server's clock to so many seconds after the Join. */
    skipTo: seconds => clock.advance(start + seconds * 1000 - clock.now()),
    async read() {
      const {participations} = await user.get(`/alerts/${alert.id}`);
      return participations.find(({id}) => id === joined.id);
    },
  };
}

export async function watch(user, alertId) {
  const socket = await user.connect();
  return Object.assign(socket, {subscribed: await socket.subscribe(alertId)});
}
