import {expect, onTestFinished, test, vi} from 'vitest';
import {PIN} from '../../common/testing/walks';
import {call, callsFor} from '../testing/calls';
import {startCast} from '../testing/cast';
import {dumpTables} from '../testing/fixtures';
import {watch} from '../testing/scene';

test.each(['error', 'warn', 'info', 'debug'])(
  'at level %s, no token, position or contact is logged, even on a failure',
  async LOG_LEVEL => {
    const stdout = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
    onTestFinished(() => stdout.mockRestore());
    const cast = await startCast({env: {LOG_LEVEL}});
    const {server, creator, participant, alert} = cast;
    const calls = Object.entries(callsFor(cast)).filter(
      ([route]) => !route.startsWith('DELETE'),
    );
    const callEverything = async () => {
      for (const [route, input] of calls) await call(participant, route, input);
    };

    (await watch(creator, alert.id)).ws.send(`${PIN.lat}`.repeat(1000));
    await callEverything();
    for (const path of ['/nowhere', '/%zz', '/alerts']) {
      await creator.request(
        'GET',
        `${path}?lat=${PIN.lat}&lon=x&t=${creator.token}`,
      );
    }
    await server.withStore(({db}) =>
      db.schema.alterTable('alerts').renameTo('gone').execute(),
    );
    await callEverything();

    const log = stdout.mock.calls.map(([text]) => text).join('');
    expect(log).toMatch(/no such table|does not exist/);
    for (const secret of [
      creator.token,
      participant.token,
      '37.76',
      '-122.44',
      'ben@home',
    ]) {
      expect(log).not.toContain(secret);
    }
  },
);

test('the database holds no token', async () => {
  const {server, creator} = await startCast();
  const dump = await server.withStore(dumpTables);
  expect(dump).toContain(creator.id);
  expect(dump).not.toContain(creator.token);
});
