import type {FastifyError} from 'fastify';
import plugin from 'fastify-plugin';
import {ERROR_STATUS} from '../../common/schemas/errors';
import {isUnavailable} from '../db/failures';
import {Refusal} from './refusal';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', 'That is too large.');
  if (status === 415) {
    return new Refusal('unsupported_media', 'That format is not accepted.');
  }
  if (status < 500) {
    return new Refusal('invalid_request', 'The request could not be read.');
  }
  return isUnavailable(error)
    ? new Refusal('unavailable', 'The server is busy. Try again shortly.')
    : new Refusal('internal', 'Something went wrong on the server.');
}

export const errorReplies = plugin(async app => {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const {code, message} = toRefusal(error);
    const status = ERROR_STATUS[code];
    // The stack alone: a database error's other fields can quote a row.
    if (status >= 500) request.log.error(error.stack);
    return reply.code(status).send({code, message});
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
});
