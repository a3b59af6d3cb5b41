import {ensureDependencies} from './dependencies.js';

await ensureDependencies();
await import('./build.js');
// In this process, so that signals reach the server itself.
await import(new URL('../../dist/cli.js', import.meta.url).href);
