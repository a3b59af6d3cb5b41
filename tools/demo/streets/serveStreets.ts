import cors from '@fastify/cors';
import {featureCollection, truncate} from '@turf/turf';
import Fastify from 'fastify';
import {SOURCES, streetStyle} from './style';
import {readTileLayer} from './tiles';

export type StreetServer = {styleUrl: string; close(): Promise<void>};

/** The offline base map, on a free loopback port. */
export async function serveStreets(): Promise<StreetServer> {
  const app = Fastify({forceCloseConnections: true});
  await app.register(cors);
  app.get('/style.json', () => streetStyle(app.listeningOrigin));
  for (const name of SOURCES) {
    let json: string | undefined;
    app.get(`/${name}.geojson`, (_request, reply) => {
      json ??= JSON.stringify(
        truncate(featureCollection(readTileLayer(name)), {mutate: true}),
      );
      return reply.type('application/geo+json').send(json);
    });
  }
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {styleUrl: `${url}/style.json`, close: () => app.close()};
}
