import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, {type FastifyInstance} from 'fastify';
import {SERVER_TIME_HEADER} from '../common/schemas/serverInfo';
import {accountRoutes} from './accounts/routes';
import {requireSession} from './accounts/sessions';
import {alertRoutes} from './alerts/routes';
import {clueRoutes} from './clues/routes';
import type {Config} from './config';
import type {Store} from './db/store';
import {housekeeping} from './housekeeping';
import {errorReplies} from './http/errors';
import {infoRoutes} from './http/infoRoutes';
import {openApi} from './http/openApi';
import {validation} from './http/validation';
import {webApp} from './http/webApp';
import {liveRoutes, liveSockets} from './live/routes';
import {mediaRoutes} from './media/routes';
import {moderationRoutes} from './moderation/routes';
import {signInRoutes} from './signIn/routes';
import {trackingRoutes} from './tracking/routes';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    store: Store;
  }
}

export function buildApp(config: Config, store: Store): FastifyInstance {
  const app = Fastify({
    logger: {
      level: config.LOG_LEVEL,
      // The route, not the URL: a query string can hold a position.
      serializers: {
        req: request => ({
          method: request.method,
          url: request.routeOptions?.url,
        }),
      },
    },
  });
  app.decorate('config', config);
  app.decorate('store', store);
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, store.now());
    done(null, payload);
  });

  app.register(validation);
  app.register(errorReplies);
  app.register(liveSockets);
  app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'retry-after'],
  });
  app.register(compress, {encodings: ['gzip'], globalDecompression: false});
  app.register(openApi);
  app.register(webApp);
  app.register(infoRoutes);
  app.register(signInRoutes);
  app.register(async signedIn => {
    signedIn.register(requireSession);
    signedIn.register(accountRoutes);
    signedIn.register(alertRoutes);
    signedIn.register(trackingRoutes);
    signedIn.register(clueRoutes);
    signedIn.register(mediaRoutes);
    signedIn.register(moderationRoutes);
    signedIn.register(liveRoutes);
  });
  app.register(housekeeping);
  return app;
}
