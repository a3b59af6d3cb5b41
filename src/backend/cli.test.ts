import {expect, test} from 'vitest';
import manifest from '../../package.json' with {type: 'json'};
import {serve} from './commands/serve';
import {readConfig} from './config';
import {runCommand} from './testing/nodeProcess';
import {startScene} from './testing/scene';

const refusal = stderr => ({code: 1, stdout: '', stderr: `${stderr}\n`});

test('--help and --version work whatever the settings', async () => {
  const env = {PORT: 'eighty'};
  const help = await runCommand(['--help'], env);
  for (const word of ['backup', 'hidden', 'restore', 'DATA_DIR']) {
    expect(help.stdout).toContain(word);
  }
  expect(await runCommand(['--version'], env)).toEqual({
    code: 0,
    stdout: `${manifest.version}\n`,
    stderr: '',
  });
});

test('a wrong command starts nothing', async () => {
  expect(await runCommand(['--port', '80'])).toEqual(
    refusal('“--port” is not a command. See community-search --help.'),
  );
  expect(await runCommand(['backup'])).toEqual(
    refusal('Usage: community-search backup FOLDER'),
  );
});

test('every wrong setting is named', async () => {
  expect(
    await runCommand([], {PORT: '70000', TRUST_PROXY: '10.0.0.0/33'}),
  ).toEqual(
    refusal(
      'PORT must be a number from 0 to 65535.\n' +
        'TRUST_PROXY must list addresses or ranges, like 10.0.0.0/8,::1.',
    ),
  );
});

test('a busy port is named', async () => {
  const PORT = new URL((await startScene()).server.url).port;
  expect(await runCommand([], {PORT, DATA_DIR: ':memory:'})).toEqual(
    refusal(
      `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`,
    ),
  );
});

test('a database that cannot be opened is named, without its password', async () => {
  const {server} = await startScene();
  await server.stop();
  const DATABASE_URL = `postgres://ana:secret@${new URL(server.url).host}/db`;
  await expect(serve(readConfig({DATABASE_URL}))).rejects.toThrow(
    /^Cannot open the database at DATABASE_URL: connect ECONNREFUSED [\d.:]+$/,
  );
  await expect(
    serve(readConfig({DATA_DIR: 'package.json/data'})),
  ).rejects.toThrow('Cannot open the database in DATA_DIR');
});
