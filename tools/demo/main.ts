import closeWithGrace from 'close-with-grace';
import {MINUTE_MS, SECOND_MS} from '../../src/common/time';
import {crowdSearch} from './crowd/crowd';
import {readOptions, USAGE, type Options} from './options';
import {loadRecordings} from './replay/recordings';
import {replaySearches, type Replay} from './replay/replay';
import {openStage} from './stage';
import {serveStreets} from './streets/serveStreets';

// Only these settings are taken, so that the demo never touches a real server's data.
const {PORT, WEB_DIR, MAPBOX_TOKEN, MAP_STYLE_URL, INIT_CWD} = process.env;

function loadReplays(files: string[]): Replay[] {
  // npm runs scripts in the project's root, and says in INIT_CWD where it was called.
  const {recordings, refusals} = loadRecordings(files, INIT_CWD ?? '.');
  for (const {path, cause} of refusals)
    console.error(`Cannot replay ${path}: ${cause}`);
  if (recordings.length === 0) process.exit(1);
  return replaySearches(recordings, Date.now());
}

function describe({endsAt, outsideCount}: Replay): string {
  const minutes = Math.max(1, Math.ceil((endsAt - Date.now()) / MINUTE_MS));
  const outside =
    outsideCount > 0
      ? `; points beyond the zone, not shown: ${outsideCount}`
      : '';
  return `ends within ${minutes} min${outside}`;
}

async function runDemo({files, searchers, blank}: Options): Promise<void> {
  const replays = files.length > 0 ? loadReplays(files) : null;
  const searches = replays ?? [crowdSearch(searchers, Date.now())];
  const streets = blank || replays ? null : await serveStreets();
  const baseMap = streets
    ? {MAP_STYLE_URL: streets.styleUrl}
    : {MAPBOX_TOKEN, MAP_STYLE_URL};

  console.error('Playing the search up to now…');
  const stage = await openStage(searches, {
    env: {PORT: PORT || '0', WEB_DIR, ...(!blank && baseMap)},
  });
  const timer = setInterval(stage.play, SECOND_MS);
  closeWithGrace(async ({err}) => {
    if (err) console.error(err);
    clearInterval(timer);
    await Promise.all([stage.close(), streets?.close()]);
  });

  stage.searches.forEach(({alert, scripts, link}, index) => {
    const count = scripts.length;
    const replay = replays?.[index];
    const facts = `${count} ${count === 1 ? 'searcher' : 'searchers'}, ${replay ? describe(replay) : 'simulated'}`;
    console.log(`\n${alert.title} (${facts})\n  ${link}`);
  });
  console.log('\nCtrl+C stops the demo. Nothing is saved.');
}

try {
  const options = readOptions(process.argv.slice(2));
  if (options.help) console.log(USAGE);
  else await runDemo(options);
} catch (error) {
  console.error(`${(error as Error).message}\nSee: npm run demo -- --help`);
  process.exit(1);
}
