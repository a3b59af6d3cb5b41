import fc from 'fast-check';
import * as v from 'valibot';
import {expect, test} from 'vitest';
import {ERROR_STATUS, ErrorReply} from '../../common/schemas/errors';
import {Search} from '../../common/schemas/search';
import {SERVER_TIME_HEADER} from '../../common/schemas/serverInfo';
import {call, callsFor} from '../testing/calls';
import {readOperations, startCast} from '../testing/cast';

const oddValue = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '\ud800', '__proto__', "';--", 'x'.repeat(3000)],
    ...[0, -1, 0.5, 90, -90, 180, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324],
    ...['1e999', 'NaN', 'found', 'cancelled', 'google', 'alert', 'user'],
    ...['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00'],
    ...['2027-02-31T00:00:00Z', '2027-01-06T09:30:00.123456789Z'],
  ),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
  fc.constant(undefined),
);

/** The path to every value inside this one. */
function pathsIn(value, path = []) {
  const children = Object.entries(
    typeof value === 'object' ? (value ?? {}) : {},
  );
  return [
    path,
    ...children.flatMap(([key, child]) => pathsIn(child, [...path, key])),
  ];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : {...value};
  return Object.assign(copy, {
    [key]: replaced(value?.[key], rest, replacement),
  });
}

function expectClearReply(status, body) {
  expect(status).toBeLessThan(500);
  if (status >= 400) {
    expect(ERROR_STATUS[v.parse(ErrorReply, body).code]).toBe(status);
  }
}

test('odd values in any field of any route give a clear reply, and spoil no search', async () => {
  const cast = await startCast();
  const calls = callsFor(cast);
  for (const [route, operation] of Object.entries(
    await readOperations(cast.server),
  )) {
    const {schema} = operation.requestBody?.content['application/json'] ?? {};
    const paths = [
      ...pathsIn(calls[route]).filter(path => path.length > 1),
      ...Object.keys(schema?.properties ?? {}).map(field => ['body', field]),
      ...(operation.requestBody ? [['body']] : []),
    ];
    if (paths.length === 0) continue;
    const scene = route.includes('/alerts') ? await startCast() : cast;
    const caller = /\/track|leave|PATCH \/clues/.test(route)
      ? scene.participant
      : scene.creator;
    const change = fc.tuple(fc.constantFrom(...paths), oddValue);

    await fc.assert(
      fc.asyncProperty(
        fc.array(change, {minLength: 1, maxLength: 2}),
        async changes => {
          const input = changes.reduce(
            (input, [path, value]) => replaced(input, path, value),
            callsFor(scene)[route],
          );
          const {status, body} = await call(caller, route, input);
          expectClearReply(status, body);
          if (route === 'POST /alerts' && status === 200) {
            await caller.delete(`/alerts/${body.id}`);
          }
        },
      ),
      {numRuns: Number(process.env.FUZZ_RUNS ?? 20) * paths.length},
    );
    expect(
      v.safeParse(Search, await scene.stranger.get(scene.path)).issues,
    ).toBeUndefined();
  }
});

test('any bytes of any type, on any route with a body, give a clear reply', async () => {
  const {server, creator, alert} = await startCast();
  const routes = Object.entries(await readOperations(server))
    .filter(([, {requestBody}]) => requestBody)
    .map(([route]) =>
      route.replace('{provider}', 'apple').replace('{id}', alert.id),
    );
  const part =
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n';

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...routes),
      fc.constantFrom(
        'application/json',
        'application/json; charset=utf-16',
        'application/x-www-form-urlencoded',
        'multipart/form-data',
        'multipart/form-data; boundary=b',
        'text/plain',
        ';',
      ),
      fc.oneof(
        fc.uint8Array(),
        fc.json().map(json => json.slice(0, -1)),
        fc.string().map(text => part + text),
        fc.constantFrom(
          '{"__proto__":{}}',
          '['.repeat(1e5),
          '--b--',
          'state=%00&a=1&a=2',
          '--b\r\nx',
        ),
      ),
      async (route, type, body) => {
        const [method, path] = route.split(' ');
        const reply = await fetch(server.url + path, {
          method,
          headers: {
            authorization: `Bearer ${creator.token}`,
            'content-type': type,
          },
          body,
        });
        expectClearReply(reply.status, await reply.json());
      },
    ),
    {numRuns: 30 * Number(process.env.FUZZ_RUNS ?? 20)},
  );
});

test.each([
  '/%zz',
  '/%00',
  '/alerts/%E0%A4',
  `/alerts/${'x'.repeat(500)}`,
  `/${'x'.repeat(5000)}`,
  '/..%2f..%2fpackage.json',
  '//',
])('odd address %# gives a clear refusal', async path => {
  const {creator} = await startCast({env: {WEB_DIR: 'public'}});
  const {status, body, headers} = await creator.request('GET', path);
  expect(status).toBeGreaterThanOrEqual(400);
  expectClearReply(status, body);
  expect(headers.has(SERVER_TIME_HEADER)).toBe(true);
});
