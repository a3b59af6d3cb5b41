import multipart from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {MAX_PHOTO_BYTES} from '../../common/limits';
import {Id} from '../../common/schemas/fields';
import {Refusal} from '../http/refusal';
import type {Routes} from '../http/validation';
import {encodePhoto} from './encode';
import {readPhoto, savePhoto} from './photos';

const PHOTO_FIELD = 'photo';
const PhotoRef = v.object({photoRef: Id});

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  // Whatever fails here is a fault in the form.
  const part = await request.file().catch(() => null);
  const bytes = await part?.toBuffer().catch(() => null);
  if (part?.file.truncated) {
    throw new Refusal(
      'too_large',
      `A photo can be ${MAX_PHOTO_BYTES / 2 ** 20} MB at most.`,
    );
  }
  if (bytes && part?.fieldname === PHOTO_FIELD) return bytes;
  throw new Refusal(
    'invalid_request',
    `Send the file as multipart form data, in the field “${PHOTO_FIELD}”.`,
  );
}

export const mediaRoutes: Routes = async app => {
  const {db, write} = app.store;
  await app.register(multipart, {
    limits: {fileSize: MAX_PHOTO_BYTES, files: 1, parts: 10, fieldSize: 1024},
  });

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a JPEG, PNG or WebP photo',
        fileField: PHOTO_FIELD,
        response: {200: PhotoRef},
      },
    },
    async request => {
      const jpeg = await encodePhoto(await readUpload(request));
      return {
        photoRef: await write(tx => savePhoto(tx, request.user.id, jpeg)),
      };
    },
  );

  app.get(
    '/media/:photoRef',
    {schema: {summary: 'A photo', produces: ['image/jpeg'], params: PhotoRef}},
    async ({user, params}, reply) => {
      const jpeg = await readPhoto(db, params.photoRef, user.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=86400, immutable')
        .send(jpeg);
    },
  );
};
