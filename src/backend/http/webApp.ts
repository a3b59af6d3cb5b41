import {resolve} from 'node:path';
import serveStatic from '@fastify/static';
import type {Routes} from './validation';

const SCREEN_PATHS = ['/', '/search/:id', '/app', '/app/*'];

export const webApp: Routes = async app => {
  await app.register(serveStatic, {root: resolve(app.config.WEB_DIR)});
  for (const path of SCREEN_PATHS) {
    app.get(path, {schema: {hide: true}}, (_request, reply) =>
      reply.sendFile('index.html'),
    );
  }
};
