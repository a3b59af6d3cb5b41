import {buildServer, ensureWebApp} from './bundles.js';

await ensureWebApp();
await buildServer();
