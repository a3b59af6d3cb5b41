import {resolve} from 'node:path';
import serveStatic from '@fastify/static';
import type {Routes} from './validation';

const SCREEN_PATHS = ['/', '/search/:id', '/app', '/app/*'];

/** Metro names a file after its content, so such a file never changes. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

export const webApp: Routes = async app => {
  await app.register(serveStatic, {
    root: resolve(app.config.WEB_DIR),
    // The command says so itself when the folder is missing.
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  for (const path of SCREEN_PATHS) {
    app.get(path, {schema: {hide: true}}, (_request, reply) =>
      // Size and date cannot tell two releases' pages apart: npm gives every file one date.
      reply.sendFile('index.html', {etag: false, lastModified: false}),
    );
  }
};
