import {ensureBrowser} from './browser.js';
import {ensureDependencies} from './dependencies.js';
import {announce, runPackage} from './shell.js';

await ensureDependencies();
await ensureBrowser();
await import('./build.js');

announce('Rules, server and client pipeline');
await runPackage('vitest/vitest.mjs', ['run']);
announce('Native-only files, against stand-ins for their libraries');
await runPackage('jest/bin/jest.js', []);
announce('The app in a browser');
await runPackage('@playwright/test/cli.js', ['test']);
