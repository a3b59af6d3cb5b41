import type {
  FastifyPluginAsync,
  FastifyTypeProvider,
  RawServerDefault,
} from 'fastify';
import plugin from 'fastify-plugin';
import * as v from 'valibot';
import {Id} from '../../common/schemas/fields';
import {Refusal} from './refusal';

type OutputOf<Schema> = Schema extends v.GenericSchema
  ? v.InferOutput<Schema>
  : unknown;

interface ValibotTypes extends FastifyTypeProvider {
  validator: OutputOf<this['schema']>;
  serializer: OutputOf<this['schema']>;
}

/** A plugin whose routes take their types from their valibot schemas. */
export type Routes = FastifyPluginAsync<
  Record<never, never>,
  RawServerDefault,
  ValibotTypes
>;

export const IdParams = v.object({id: Id});

/** A number written in a query string. */
export function queryNumber(schema: v.GenericSchema<number>) {
  return v.pipe(v.string(), v.transform(parseFloat), schema);
}

function explain(issue: v.BaseIssue<unknown>): string {
  if (issue.type !== 'object') return issue.message;
  const field = v.getDotPath(issue);
  return field ? `“${field}” is missing.` : 'The body must be a JSON object.';
}

export const validation = plugin(async app => {
  app.setValidatorCompiler<v.GenericSchema>(({schema}) => input => {
    const result = v.safeParse(schema, input ?? {}, {abortEarly: true});
    return result.success
      ? {value: result.output}
      : {error: new Refusal('invalid_request', explain(result.issues[0]))};
  });
  // Reply schemas type the handlers and describe them in OpenAPI.
  app.setSerializerCompiler(() => data => JSON.stringify(data));

  // Many clients declare JSON on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
});
