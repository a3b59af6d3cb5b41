import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {nanoid} from 'nanoid';
import {useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import * as v from 'valibot';
import {NewClue} from '../../../common/schemas/clue';
import {useClient} from '../../contexts/ClientContext';
import {defineMessages} from '../../messages';
import {FormPhoto} from '../../photos/source';
import {keepPhoto} from '../../photos/waiting';

const messages = defineMessages({
  noRoomForPhoto: {
    id: 'addClue.noRoomForPhoto',
    defaultMessage:
      'The photo could not be kept on this device. Remove it to save the clue.',
  },
  noRoom: {
    id: 'addClue.noRoom',
    defaultMessage: 'This device is full. Free some space, then save again.',
  },
});

export const ClueDraft = v.object({
  ...v.pick(NewClue, ['kind', 'note']).entries,
  place: v.pick(NewClue, ['lat', 'lon']),
  photo: FormPhoto,
});
type ClueDraft = v.InferOutput<typeof ClueDraft>;

/** Puts one clue in the upload queue, however often it is called, with or without a signal. */
export function useSaveClue(
  alertId: string,
): UseMutationResult<void, Error, ClueDraft> {
  const {formatMessage} = useIntl();
  const {queue, userId} = useClient();
  const [id] = useState(() => nanoid());
  const isQueued = useRef(false);
  return useMutation({
    scope: {id},
    async mutationFn({place, photo, ...written}) {
      if (isQueued.current) return;
      const photoKey =
        photo && 'uri' in photo
          ? await keepPhoto(userId, photo.uri).catch(cause => {
              throw new Error(formatMessage(messages.noRoomForPhoto), {cause});
            })
          : null;
      try {
        queue.addClue({id, alertId, ...written, ...place}, photoKey);
      } catch (cause) {
        throw new Error(formatMessage(messages.noRoom), {cause});
      }
      isQueued.current = true;
    },
  });
}
