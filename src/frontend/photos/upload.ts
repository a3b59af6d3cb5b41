import type {AxiosInstance} from 'axios';
import {MINUTE_MS} from '../../common/time';
import {photoFiles} from '../platform/photoFiles';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** Gives the `photoRef`. */
export async function uploadPhoto(
  api: AxiosInstance,
  uri: string,
): Promise<string> {
  const {data} = await api.postForm<{photoRef: string}>(
    '/media',
    {photo: await photoFiles.toFormPart(uri)},
    {timeout: UPLOAD_TIMEOUT_MS},
  );
  return data.photoRef;
}
