import type {FastifyRequest} from 'fastify';
import type {Config} from '../config';
import {offeredProviders} from './providers';

const LOOPBACK_PEER = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;
const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** A proxy or a web page on this machine must not open the server to the world. */
function isPlainlyLocal({socket, headers}: FastifyRequest): boolean {
  const {host = '', origin = host} = headers;
  return (
    LOOPBACK_PEER.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(host) &&
    LOOPBACK_HOST.test(origin.replace(/^https?:\/\//, '')) &&
    !Object.keys(headers).some(name => FORWARDING_HEADER.test(name))
  );
}

export function allowsGuest(config: Config, request: FastifyRequest): boolean {
  const isPublic = config.PUBLIC_URL || offeredProviders(config).length > 0;
  return config.GUEST_SIGN_IN ?? (!isPublic && isPlainlyLocal(request));
}
