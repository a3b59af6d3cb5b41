import {createHash} from 'node:crypto';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {precompress} from './precompress.js';
import {announce, fromRoot, runPackage, TO_STDERR} from './shell.js';

const WEB_INPUTS = ['package-lock.json', 'app.config.ts', 'public/index.html'];
const WEB_INPUT_FOLDERS = ['assets', 'src/common', 'src/frontend'];
const WEB_STAMP = fromRoot('dist/web.sha256');
const MAPLIBRE_FILES = [
  'maplibre-gl.mjs',
  'maplibre-gl-shared.mjs',
  'maplibre-gl-worker.mjs',
  'maplibre-gl.css',
];

function hashWebInputs() {
  const inFolders = WEB_INPUT_FOLDERS.flatMap(folder =>
    readdirSync(fromRoot(folder), {recursive: true}).map(
      name => `${folder}/${name}`,
    ),
  );
  const hash = createHash('sha256');
  for (const path of [...WEB_INPUTS, ...inFolders.sort()]) {
    if (path.includes('.test.') || statSync(fromRoot(path)).isDirectory())
      continue;
    hash.update(path).update(readFileSync(fromRoot(path)));
  }
  return hash.digest('hex');
}

export async function ensureWebApp() {
  const hash = hashWebInputs();
  if (existsSync(WEB_STAMP) && readFileSync(WEB_STAMP, 'utf8') === hash) return;

  announce('Building the web app. The first time takes about a minute.');
  // MapLibre starts its worker from a URL, which Metro cannot bundle.
  for (const name of MAPLIBRE_FILES) {
    cpSync(
      fromRoot(`node_modules/maplibre-gl/dist/${name}`),
      fromRoot(`public/maplibre/${name}`),
    );
  }
  await runPackage(
    'expo/bin/cli',
    ['export', '--platform', 'web', '--output-dir', 'dist/web'],
    {
      stdio: TO_STDERR,
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
  await precompress(fromRoot('dist/web'));
  writeFileSync(WEB_STAMP, hash);
}

export async function buildServer() {
  const esbuild = await import('esbuild');
  await esbuild.build({
    entryPoints: [fromRoot('src/backend/cli.ts')],
    outfile: fromRoot('dist/cli.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
  });
}
