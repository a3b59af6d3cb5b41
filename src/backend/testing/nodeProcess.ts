import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const CLI = [
  '--import',
  'tsx',
  fileURLToPath(new URL('../cli.ts', import.meta.url)),
];

/** Runs the `community-search` command to its end. */
export function runCommand(args, env = {}) {
  return new Promise(resolve =>
    execFile(
      process.execPath,
      [...CLI, ...args],
      {env: {PATH: process.env.PATH, ...env}},
      (error, stdout, stderr) =>
        resolve({code: error?.code ?? 0, stdout, stderr}),
    ),
  );
}

/** The `community-search` command in a process of its own, once it is serving. */
export async function startNodeProcess(env) {
  const child = spawn(process.execPath, CLI, {
    env: {PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'silent', ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = (signal = 'SIGKILL') => (child.kill(signal), exited);
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\/\/[\d.]+:\d+/)?.[0];
    if (!url) continue;
    child.stdout.resume();
    return {url, kill, pid: child.pid};
  }
  throw new Error('The server ended before it was ready.');
}
