import {PIN} from '../../common/testing/walks';
import {toIso} from '../../common/time';
import {mergePatches, unpackPatches} from '../../common/wire/patches';
import {openTestSocket} from './testSocket';

/** Gives `{status, headers, body}`, whatever the status. */
export async function request(url, token, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(isJson && {'content-type': 'application/json'}),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const {status, headers} = response;
  const gaveJson = headers.get('content-type')?.includes('json');
  return {status, headers, body: await response[gaveJson ? 'json' : 'text']()};
}

/** A signed-in user's calls to the server at `url`. */
export function actAs(url, {token, user}) {
  const attempt = (method, path, body) =>
    request(url, token, method, path, body);
  const succeed = method => async (path, body) => {
    const reply = await attempt(method, path, body);
    if (reply.status < 300) return reply.body;
    const {code, message} = reply.body;
    throw Object.assign(
      new Error(`${method} ${path}: ${reply.status} ${code}: ${message}`),
      {status: reply.status, code},
    );
  };
  const [get, post] = [succeed('GET'), succeed('POST')];

  return {
    id: user.id,
    token,
    user,
    /** Never throws: gives `{status, headers, body}`. */
    request: attempt,
    // These give the body, or throw an error with its `status` and `code`.
    get,
    post,
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    /** The same user, on another node. */
    on: otherUrl => actAs(otherUrl, {token, user}),
    connect: options => openTestSocket(url, token, options),
    raise: fields =>
      post('/alerts', {
        category: 'pet',
        title: 'Lost beagle',
        description: 'Answers to Biscuit.',
        ...PIN,
        radiusM: 500,
        ...fields,
      }),
    join: (alertId, body = {}) => post(`/alerts/${alertId}/join`, body),
    /** Uploads fixes whose `at` is in milliseconds. */
    track: (participationId, fixes) =>
      post('/track', {
        points: fixes.map(fix => ({
          ...fix,
          participationId,
          at: toIso(fix.at),
        })),
      }),
    /** A fresh load of a search's trails: `{slot, points}`, by slot. */
    async trails(alertId) {
      const patches = [];
      let page = {epoch: '', seq: 0};
      do {
        page = await get(
          `/alerts/${alertId}/track?epoch=${page.epoch}&seq=${page.seq}`,
        );
        patches.push(...unpackPatches(page.data, page.origin));
      } while (page.seq < page.head);
      return mergePatches(patches).sort((a, b) => a.slot - b.slot);
    },
  };
}

export async function signUp(url, displayName, profile = {}) {
  const session = await request(url, null, 'POST', '/auth/session', {
    provider: 'guest',
  });
  const user = await actAs(url, session.body).patch('/account', {
    displayName,
    ...profile,
  });
  return actAs(url, {token: session.body.token, user});
}
