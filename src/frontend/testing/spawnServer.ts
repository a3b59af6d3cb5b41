import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** The real server in a process of its own, since Jest's React Native environment cannot load it. */
export async function spawnServer() {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'src/backend/cli.ts'],
    {
      env: {
        PATH: process.env.PATH,
        PORT: '0',
        DATA_DIR: ':memory:',
        LOG_LEVEL: 'error',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const [greeting] = await once(server.stdout, 'data');
  return {
    url: String(greeting).match(/http:\/\/[\w.]+:\d+/)[0],
    async close() {
      server.kill();
      await once(server, 'exit');
    },
  };
}
