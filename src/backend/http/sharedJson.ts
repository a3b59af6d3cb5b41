import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {FastifyReply} from 'fastify';

/** A reply that many will ask for, serialised and compressed once. */
export type SharedJson = {plain: Buffer; gzipped: Buffer};

export async function toSharedJson(value: unknown): Promise<SharedJson> {
  const plain = Buffer.from(JSON.stringify(value));
  return {plain, gzipped: await promisify(gzip)(plain)};
}

export function sendSharedJson(
  reply: FastifyReply,
  {plain, gzipped}: SharedJson,
): FastifyReply {
  const accepted = reply.request.headers['accept-encoding'] ?? '';
  reply.type('application/json').header('vary', 'accept-encoding');
  return /\bgzip\b(?!;q=0(?!\.\d*[1-9]))/.test(accepted)
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}
