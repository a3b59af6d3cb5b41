import websocket from '@fastify/websocket';
import plugin from 'fastify-plugin';
import * as v from 'valibot';
import {LiveRequest} from '../../common/schemas/live';
import {Refusal} from '../http/refusal';
import type {Routes} from '../http/validation';
import {Connection} from './connection';
import {Hub} from './hub';
import {relay} from './relay';
import {sendNotices} from './sendNotices';

const MAX_FRAME_BYTES = 1024;

const Frame = v.pipe(v.string(), v.parseJson(), LiveRequest);

/** Registered at the root, before any route. */
export const liveSockets = plugin(async app => {
  await app.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      handleProtocols: offered => offered.has('bearer') && 'bearer',
    },
  });
});

async function answer(hub: Hub, connection: Connection, text: string) {
  const {success, output: request} = v.safeParse(Frame, text);
  if (!success) {
    const message = 'The message could not be read.';
    return connection.send({type: 'error', code: 'invalid_request', message});
  }
  if (request.type === 'ping') return connection.send({type: 'pong'});
  const {alertId} = request;
  if (request.type === 'unsubscribe') {
    return hub.unsubscribe(connection, alertId);
  }
  try {
    await hub.subscribe(connection, alertId);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const {code, message} = error;
    connection.send({type: 'error', code, message, alertId});
  }
}

export const liveRoutes: Routes = async app => {
  const hub = new Hub(app.store, app.log);
  app.store.signals.on('signal', signal =>
    relay(hub, signal).catch(hub.report),
  );

  app.get(
    '/live',
    {websocket: true, schema: {summary: 'The WebSocket of live events'}},
    (socket, request) => {
      const connection = new Connection(socket, request);
      hub.add(connection);
      let turn = sendNotices(hub, 'userId', connection.userId).catch(
        hub.report,
      );
      socket.on('message', data => {
        turn = turn
          .then(() => answer(hub, connection, String(data)))
          .catch(hub.report);
      });
    },
  );
};
