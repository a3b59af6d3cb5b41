import type {Config} from '../config';
import {readHidden, restoreHidden} from '../moderation/restore';
import {withStore} from './database';

/** Users wrote it, so it must not be able to steer the operator's terminal. */
function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');
}

export async function listHidden(config: Config): Promise<string> {
  const items = await withStore(config, ({db}) => readHidden(db));
  const lines = items.map(
    ({targetType, targetId, text}) =>
      `${targetType}\t${targetId}\t${printable(text)}`,
  );
  return lines.join('\n') || 'Nothing is hidden.';
}

export async function restore(config: Config, id: string): Promise<string> {
  const restored = await withStore(config, ({write}) =>
    write(tx => restoreHidden(tx, id)),
  );
  if (restored.length === 0) {
    throw new Error(
      `Nothing hidden has the id ${id}. To list what is: community-search hidden`,
    );
  }
  return restored
    .map(
      ({targetType, text}) => `Restored the ${targetType}: ${printable(text)}`,
    )
    .join('\n');
}
