import type {AxiosInstance} from 'axios';
import * as v from 'valibot';
import {type Clue, CLUE_KINDS} from '../../../common/schemas/clue';
import {ApiError} from '../apiError';
import {readStored, writeStored} from '../storage';
import {type LaneOptions, refusalOf, sendEach} from './lane';

const QueuedClue = v.object({
  id: v.string(),
  alertId: v.string(),
  kind: v.picklist(CLUE_KINDS),
  note: v.string(),
  lat: v.number(),
  lon: v.number(),
  createdAt: v.string(),
  /** Names the photo on this device. */
  photoKey: v.nullable(v.string()),
  /** In `sendingPhoto`, the server already has the clue. */
  state: v.picklist(['waiting', 'sendingPhoto', 'refused']),
  /** Why it was refused. */
  reason: v.nullable(v.string()),
});
export type QueuedClue = v.InferOutput<typeof QueuedClue>;

export type PhotoUploader = {
  /** Posts a photo kept on this device. Gives its `photoRef`, or null if the file is gone. */
  upload(api: AxiosInstance, photoKey: string): Promise<string | null>;
  remove(photoKey: string): Promise<void>;
};

const PHOTO_GONE = {
  code: 'photo_gone',
  status: 410,
  message: 'The photo is no longer on this device.',
};

type ClueLaneOptions = LaneOptions & {
  photos?: PhotoUploader;
  isJoining(alertId: string): boolean;
  onSent(clue: Clue): void;
  onChange(clues: QueuedClue[]): void;
};

export type ClueLane = {
  add(clue: QueuedClue): void;
  dismiss(id: string): void;
  drainClues(): Promise<void>;
  drainPhotos(): Promise<void>;
};

/** A clue goes ahead of its photo, so that a photo that fails never costs the clue. */
export function createClueLane(options: ClueLaneOptions): ClueLane {
  const {storage, api, photos, onRefused, isJoining, onSent, onChange} =
    options;
  const read = (id: string) => readStored(storage, id, QueuedClue);

  function publish(): QueuedClue[] {
    const clues = storage
      .getAllKeys()
      .flatMap(id => read(id) ?? [])
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    onChange(clues);
    return clues;
  }

  function save(clue: QueuedClue) {
    writeStored(storage, clue.id, clue);
    publish();
  }

  function remove({id, photoKey}: QueuedClue) {
    storage.remove(id);
    publish();
    // A file left behind costs only its space.
    if (photoKey) photos?.remove(photoKey).catch(() => {});
  }

  async function sendClue(clue: QueuedClue) {
    const {photoKey, state, reason, ...body} = clue;
    const refusal = await refusalOf(
      api.post<Clue>('/clues', body).then(({data}) => onSent(data)),
    );
    // Another tab has heard first.
    if (read(clue.id)?.state !== 'waiting') return void publish();
    if (refusal) {
      save({...clue, state: 'refused', reason: refusal.message});
      onRefused({kind: 'clue', alertId: clue.alertId, ...refusal});
    } else if (photoKey) {
      save({...clue, state: 'sendingPhoto'});
    } else {
      remove(clue);
    }
  }

  async function attachPhoto({id, photoKey}: QueuedClue) {
    const photoRef = photoKey && (await photos?.upload(api, photoKey));
    if (!photoRef) throw new ApiError(PHOTO_GONE);
    onSent((await api.patch<Clue>(`/clues/${id}`, {photoRef})).data);
  }

  async function sendPhoto(clue: QueuedClue) {
    const refusal = await refusalOf(attachPhoto(clue));
    // Unless another tab has sent it, and cleared it away.
    if (refusal && read(clue.id)) {
      onRefused({kind: 'photo', alertId: clue.alertId, ...refusal});
    }
    remove(clue);
  }

  const inState = (state: QueuedClue['state']) =>
    publish().filter(clue => clue.state === state);

  publish();
  return {
    add: save,
    dismiss(id) {
      const clue = read(id);
      if (clue?.state === 'refused') remove(clue);
    },
    // An ended search takes late clues from its participants only, so the Join goes first.
    drainClues: () =>
      sendEach(
        inState('waiting').filter(clue => !isJoining(clue.alertId)),
        sendClue,
      ),
    drainPhotos: () => sendEach(inState('sendingPhoto'), sendPhoto),
  };
}
