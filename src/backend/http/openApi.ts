import swagger from '@fastify/swagger';
import {toJsonSchema} from '@valibot/to-json-schema';
import plugin from 'fastify-plugin';
import type {GenericSchema} from 'valibot';
import {ErrorReply} from '../../common/schemas/errors';

function describe(schema: unknown) {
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

export const openApi = plugin(async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Community Search', version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
      security: [{bearer: []}],
    },
    transform: ({schema, url}) => {
      const {body, params, querystring, response, ...rest} = schema ?? {};
      return {
        url,
        schema: {
          ...rest,
          ...describeEach({body, params, querystring}),
          response: describeEach({...(response ?? {}), default: ErrorReply}),
        },
      };
    },
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
});
