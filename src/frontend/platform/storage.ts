import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStore} from '../sync/storage';

/** On the web, MMKV keeps to `localStorage`. */
export const storage: KeyValueStore = createMMKV({id: 'community-search'});
