import {STATUS_CODES} from 'node:http';
import swagger from '@fastify/swagger';
import {toJsonSchema} from '@valibot/to-json-schema';
import type {FastifySchema, RouteOptions} from 'fastify';
import plugin from 'fastify-plugin';
import type {GenericSchema} from 'valibot';
import manifest from '../../../package.json' with {type: 'json'};
import {ERROR_STATUS, ErrorReply} from '../../common/schemas/errors';
import {LiveEvent, LiveRequest} from '../../common/schemas/live';

declare module 'fastify' {
  interface FastifySchema {
    /** The body is a multipart form with one file, in this field. */
    fileField?: string;
  }
}

const NOTHING = {type: 'null'};
const FILE = {type: 'string', format: 'binary'};

const ERROR_CODES = Object.entries(ERROR_STATUS)
  .map(([code, status]) => `${code} (${status})`)
  .join(', ');

function describe(schema: unknown): object {
  const {$schema, ...described} = toJsonSchema(schema as GenericSchema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
  });
  return described;
}

function describeEach(schemas: object) {
  return Object.fromEntries(
    Object.entries(schemas)
      .filter(([, schema]) => schema)
      .map(([name, schema]) => [name, describe(schema)]),
  );
}

function successOf(schema: FastifySchema, route: RouteOptions) {
  if (schema.response) return describeEach(schema.response);
  if (schema.produces) return {200: FILE};
  if (route.websocket) return {101: NOTHING};
  const redirects = route.url.startsWith('/auth/:provider/');
  return {[redirects ? 303 : 204]: NOTHING};
}

function describeReplies(schema: FastifySchema, route: RouteOptions) {
  const successes = Object.entries(successOf(schema, route)).map(
    ([status, body]) => [status, {...body, description: STATUS_CODES[status]}],
  );
  const error = {$ref: '#/components/schemas/Error'};
  return {
    ...Object.fromEntries(successes),
    default: {
      description: 'An error',
      content: {'application/json': {schema: error}},
    },
  };
}

function describeUpload(field: string) {
  return {
    consumes: ['multipart/form-data'],
    body: {type: 'object', required: [field], properties: {[field]: FILE}},
  };
}

export const openApi = plugin(async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Community Search',
        version: manifest.version,
        description:
          'On the WebSocket at /live, each frame from the client is a LiveRequest, and each from the server is a JSON array of LiveEvent.',
      },
      components: {
        securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
        schemas: {
          ...describeEach({LiveRequest, LiveEvent}),
          Error: {
            ...describe(ErrorReply),
            description: `Codes: ${ERROR_CODES}.`,
          },
        },
      },
      security: [{bearer: []}],
    },
    transform: ({schema = {}, url, route}) => {
      const {body, params, querystring, fileField} = schema;
      return {
        url,
        schema: {
          ...schema,
          // The socket's plugin hides its route.
          ...(route.websocket && {
            hide: false,
            summary: 'The WebSocket of live events',
          }),
          ...describeEach({body, params, querystring}),
          ...(fileField && describeUpload(fileField)),
          response: describeReplies(schema, route),
        },
      };
    },
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
});
