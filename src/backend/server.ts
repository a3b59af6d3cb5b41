import type {Clock} from '../common/time';
import {buildApp} from './app';
import type {Config} from './config';
import {openStore} from './db/store';

export type RunningServer = {url: string; close(): Promise<void>};

export async function startServer(
  config: Config,
  {now = Date.now}: {now?: Clock} = {},
): Promise<RunningServer> {
  const store = await openStore(config, now);
  const app = buildApp(config, store);
  const close = async () => {
    await app.close();
    await store.close();
  };
  try {
    const url = await app.listen({port: config.PORT, host: config.HOST});
    return {url, close};
  } catch (error) {
    await close();
    throw error;
  }
}
