import type {FastifyRequest} from 'fastify';
import type {Config} from '../config';
import {isPlainlyLocal} from '../http/local';
import {offeredProviders} from './providers';

export function allowsGuest(config: Config, request: FastifyRequest): boolean {
  const isPublic = config.PUBLIC_URL || offeredProviders(config).length > 0;
  return config.GUEST_SIGN_IN ?? (!isPublic && isPlainlyLocal(request));
}
