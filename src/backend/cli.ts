#!/usr/bin/env node
import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {readConfig} from './config';
import {startServer} from './server';

try {
  const config = readConfig({
    WEB_DIR: fileURLToPath(new URL('web', import.meta.url)),
    ...process.env,
  });
  const server = await startServer(config);
  closeWithGrace(async ({err}) => {
    if (err) console.error(err);
    await server.close();
  });
  console.log(`Community Search is running at ${server.url}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
