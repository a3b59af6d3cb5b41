import plugin from 'fastify-plugin';
import type {Socket} from 'node:net';
import {SECOND_MS} from '../../common/time';

/** How long requests under way get to finish once the server is told to stop. */
export const DRAIN_MS = 5 * SECOND_MS;
const CHECK_MS = 20;

/** Left alone, closing waits for browsers' spare connections and for peers that have gone silent. */
export const drain = plugin(async app => {
  const {server} = app;
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', async () => {
    const check = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets)
        if (socket.bytesRead === 0) socket.destroy();
    }, CHECK_MS);
    const deadline = setTimeout(() => {
      for (const socket of sockets) socket.destroy();
    }, DRAIN_MS);
    server.once('close', () => {
      clearInterval(check);
      clearTimeout(deadline);
    });
  });
});
