import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const CLI = fileURLToPath(new URL('../cli.ts', import.meta.url));

/** The `community-search` command in a process of its own, once it is serving. */
export async function startNodeProcess(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', CLI], {
    env: {PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'silent', ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = (signal = 'SIGKILL') => (child.kill(signal), exited);
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\/\/[\d.]+:\d+/)?.[0];
    if (!url) continue;
    child.stdout.resume();
    return {url, kill};
  }
  throw new Error('The server ended before it was ready.');
}
