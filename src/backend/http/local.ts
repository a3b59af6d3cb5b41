import type {FastifyRequest} from 'fastify';

const LOOPBACK_PEER = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;
const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** From this machine's own user: not passed on by a proxy, nor sent by another site's page. */
export function isPlainlyLocal({socket, headers}: FastifyRequest): boolean {
  const {host = '', origin = host} = headers;
  return (
    LOOPBACK_PEER.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(host) &&
    LOOPBACK_HOST.test(origin.replace(/^https?:\/\//, '')) &&
    !Object.keys(headers).some(name => FORWARDING_HEADER.test(name))
  );
}
