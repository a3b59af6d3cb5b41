import type {RateLimitOptions} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {HOUR_MS, MINUTE_MS} from '../../common/time';
import {isPlainlyLocal} from './local';
import {Refusal} from './refusal';

type Hook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Counted by each node, in memory. */
export const RATES = {
  signIn: {max: 1000, timeWindow: MINUTE_MS},
  anyCall: {max: 3000, timeWindow: MINUTE_MS},
  // These wake other people's phones, or fill the disk.
  'POST /alerts': {max: 200, timeWindow: HOUR_MS},
  'POST /clues': {max: 1000, timeWindow: HOUR_MS},
  'POST /media': {max: 300, timeWindow: HOUR_MS},
} as const;

function limit(app: FastifyInstance, options: RateLimitOptions): Hook {
  const count = app.createRateLimit(options);
  return async (request, reply) => {
    const tally = await count(request);
    if (tally.isAllowed || !tally.isExceeded) return;
    const minutes = Math.ceil(tally.ttl / MINUTE_MS);
    reply.header('retry-after', tally.ttlInSeconds);
    throw new Refusal(
      'rate_limited',
      `Too many requests. Try again in ${minutes} min.`,
    );
  };
}

/** Limits the routes of this scope by address. The operator's own machine is exempt. */
export function limitByAddress(app: FastifyInstance): void {
  app.addHook(
    'onRequest',
    limit(app, {...RATES.signIn, allowList: isPlainlyLocal}),
  );
}

/** Limits the routes of this scope by account. Comes after `requireSession`. */
export function limitByAccount(app: FastifyInstance): void {
  const keyGenerator = (request: FastifyRequest) => request.user.id;
  app.addHook('onRequest', limit(app, {...RATES.anyCall, keyGenerator}));
  app.addHook('onRoute', route => {
    const name = `${route.method} ${route.url}`;
    if (!(name in RATES)) return;
    const rate = RATES[name as keyof typeof RATES];
    route.preHandler = [
      route.preHandler ?? [],
      limit(app, {...rate, keyGenerator}),
    ].flat();
  });
}
