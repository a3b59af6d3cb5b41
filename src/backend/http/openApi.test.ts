import {Validator} from '@seriousme/openapi-schema-validator';
import {expect, test} from 'vitest';
import {readOperations} from '../testing/cast';
import {startScene} from '../testing/scene';

test('the OpenAPI document is valid', async () => {
  const {ana} = await startScene();
  const document = await ana.get('/openapi.json');
  expect(await new Validator().validate(document)).toEqual({valid: true});
});

test('it describes uploads, files, redirects, the socket and errors', async () => {
  const operations = await readOperations((await startScene()).server);
  const replyOf = (route, status) => operations[route].responses[status];
  expect(operations['POST /media'].requestBody.content).toHaveProperty([
    'multipart/form-data',
    'schema',
    'properties',
    'photo',
  ]);
  expect(replyOf('GET /media/{photoRef}', 200).content).toHaveProperty([
    'image/jpeg',
  ]);
  expect(replyOf('GET /alerts/{id}/export.gpx', 200).content).toHaveProperty([
    'application/gpx+xml',
  ]);
  expect(replyOf('GET /auth/{provider}/start', 303)).toEqual({
    description: 'See Other',
  });
  expect(replyOf('GET /live', 101)).toEqual({
    description: 'Switching Protocols',
  });
  for (const {summary, responses} of Object.values(operations)) {
    expect(summary).toBeTruthy();
    expect(responses.default.content).toHaveProperty(['application/json']);
  }
});
