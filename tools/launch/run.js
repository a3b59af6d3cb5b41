// Runs one of the tools: run.js [--web] TOOL.ts [ARGUMENTS…]
import {ensureWebApp} from './bundles.js';
import {ensureDependencies} from './dependencies.js';
import {fromRoot, run} from './shell.js';

const args = process.argv.slice(2);

await ensureDependencies();
if (args[0] === '--web') {
  args.shift();
  await ensureWebApp();
}
await run(process.execPath, ['--import', 'tsx', ...args], {
  env: {WEB_DIR: fromRoot('dist/web'), ...process.env},
});
