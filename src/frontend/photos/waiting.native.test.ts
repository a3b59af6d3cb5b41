import {File, Paths} from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import {SERVER_TIME_HEADER} from '../../common/schemas/serverInfo';
import {photoFiles} from '../platform/photoFiles';
import {createApi} from '../sync/api';
import {forgetPhotos, keepPhoto, waitingPhotos} from './waiting';

// The files are those of expo-file-system's own in-memory mock.
async function takePhoto(userId) {
  const taken = new File(Paths.cache, 'taken.jpg');
  taken.write('pixels');
  const key = await keepPhoto(userId, taken.uri);
  taken.delete();
  return key;
}

function recordingApi() {
  const sent = [];
  const api = createApi({serverUrl: 'https://example.test'});
  api.defaults.env = {FormData: NativeFormData};
  api.defaults.adapter = async config => {
    sent.push(config);
    const headers = {[SERVER_TIME_HEADER]: '1'};
    return {config, headers, status: 200, data: {photoRef: 'stored'}};
  };
  return {api, sent};
}

test('a kept photo outlives the cache, and is posted as a file of React Native’s', async () => {
  const key = await takePhoto('ben');
  const {api, sent} = recordingApi();

  expect(await waitingPhotos.upload(api, key)).toBe('stored');
  const [part, ...others] = sent[0].data.getParts();
  expect(others).toEqual([]);
  expect(part).toMatchObject({fieldName: 'photo', type: 'image/jpeg'});
  expect(part.uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(part.uri).text()).toBe('pixels');
});

test('a photo that is gone sends nothing, and can be removed again', async () => {
  const key = await takePhoto('ben');
  const {api, sent} = recordingApi();
  await waitingPhotos.remove(key);
  await waitingPhotos.remove(key);

  expect(await waitingPhotos.upload(api, key)).toBeNull();
  expect(sent).toEqual([]);
});

test('forgetting an account erases its photos and no others', async () => {
  const [bens, benjamins] = [
    await takePhoto('ben'),
    await takePhoto('benjamin'),
  ];
  await forgetPhotos('ben');

  expect(await photoFiles.uriOf(bens)).toBeNull();
  expect(await photoFiles.keys()).toEqual([benjamins]);
});
