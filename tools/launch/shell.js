// The launchers are plain JavaScript, since they run before anything is installed.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @param {string} path Relative to the project's root. */
export function fromRoot(path) {
  return ROOT + path;
}

/** @param {string} message */
export function announce(message) {
  console.error(`\n› ${message}`);
}

/**
 * Runs a command in the project's root, and ends this process if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export async function run(command, args, options = {}) {
  const child = spawn(command, args, {cwd: ROOT, stdio: 'inherit', ...options});
  const stop = () => child.kill();
  process.on('SIGTERM', stop);
  const [code] = await once(child, 'exit');
  process.off('SIGTERM', stop);
  if (code !== 0) process.exit(code ?? 1);
}

/**
 * @param {string} script Relative to node_modules.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export function runPackage(script, args, options) {
  return run(
    process.execPath,
    [fromRoot(`node_modules/${script}`), ...args],
    options,
  );
}

/** Set-up reports on standard error, leaving standard output to the command asked for. */
export const TO_STDERR = /** @type {['ignore', 2, 2]} */ (['ignore', 2, 2]);
