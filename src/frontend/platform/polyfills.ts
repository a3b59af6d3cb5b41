// What Hermes lacks, and react-intl and nanoid need.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import {getRandomValues} from 'expo-crypto';

globalThis.crypto ??= {getRandomValues} as Crypto;
