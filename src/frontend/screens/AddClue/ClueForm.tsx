import {valibotResolver} from '@hookform/resolvers/valibot';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {TEXT_LENGTH} from '../../../common/limits';
import type {Alert} from '../../../common/schemas/alert';
import {CLUE_KINDS} from '../../../common/schemas/clue';
import {Button} from '../../components/Button';
import {CLUE_ICONS, clueKindNames} from '../../components/clueKinds';
import {ErrorText} from '../../components/ErrorText';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FormScreen} from '../../components/form/FormScreen';
import {LeaveQuestion} from '../../components/form/LeaveQuestion';
import {
  PhotoField,
  useIsPreparingPhoto,
} from '../../components/form/PhotoField';
import {PlaceField} from '../../components/form/PlaceField';
import {PublicNote} from '../../components/form/PublicNote';
import {TextField} from '../../components/TextField';
import {useAccount} from '../../hooks/server/account';
import {defineMessages} from '../../messages';
import {useCluePin} from './useCluePin';
import {ClueDraft, useSaveClue} from './useSaveClue';

const messages = defineMessages({
  kind: {id: 'addClue.kind', defaultMessage: 'Kind'},
  foundHint: {
    id: 'addClue.foundHint',
    defaultMessage: 'This tells the creator. Only they can end the search.',
  },
  note: {id: 'addClue.note', defaultMessage: 'Note'},
  noteHint: {id: 'addClue.noteHint', defaultMessage: 'What did you see?'},
  place: {id: 'addClue.place', defaultMessage: 'Position'},
  save: {id: 'addClue.save', defaultMessage: 'Save'},
  public: {
    id: 'addClue.public',
    defaultMessage: 'The pin is public, so keep it off your home.',
  },
  withContact: {
    id: 'addClue.withContact',
    defaultMessage:
      'The pin is public, so keep it off your home. The creator will see your contact: {contact}',
  },
  noContact: {
    id: 'addClue.noContact',
    defaultMessage:
      'The pin is public, so keep it off your home. The creator will see your contact if you add one in Settings.',
  },
  ended: {
    id: 'addClue.ended',
    defaultMessage: 'This search is closed, and takes no more clues.',
  },
});

type Props = {alert: Alert; isOpen: boolean; onSaved(): void};

export function ClueForm({alert, isOpen, onSaved}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const {id: userId, contact} = useAccount();
  const save = useSaveClue(alert.id);
  const isPreparingPhoto = useIsPreparingPhoto();
  const {control, handleSubmit, getValues, setValue} = useForm({
    resolver: valibotResolver(ClueDraft),
    defaultValues: {kind: 'clue', note: '', photo: null},
  });
  const [kind, note, photo] = useWatch({
    control,
    name: ['kind', 'note', 'photo'],
  });
  useCluePin(alert, place => {
    if (!getValues('place')) setValue('place', place, {shouldValidate: true});
  });

  const isCreator = userId === alert.creatorId;
  const toCreator = contact ? messages.withContact : messages.noContact;
  const error = isOpen ? save.error : {message: formatMessage(messages.ended)};
  return (
    <FormScreen
      dock={
        <>
          {error ? (
            <ErrorText error={error} />
          ) : (
            <PublicNote>
              {formatMessage(isCreator ? messages.public : toCreator, {
                contact,
              })}
            </PublicNote>
          )}
          <Button
            label={formatMessage(messages.save)}
            disabled={!isOpen}
            busy={save.isPending || isPreparingPhoto}
            onPress={handleSubmit(draft => save.mutate(draft))}
          />
          <LeaveQuestion
            isDirty={Boolean(note || photo)}
            isSaved={save.isSuccess}
            onSaved={onSaved}
          />
        </>
      }>
      <ChoiceField
        control={control}
        name="kind"
        label={formatMessage(messages.kind)}
        options={CLUE_KINDS.map(value => ({
          value,
          label: formatMessage(clueKindNames[value]),
          icon: CLUE_ICONS[value],
        }))}
      />
      <TextField
        control={control}
        name="note"
        label={formatMessage(messages.note)}
        hint={formatMessage(
          kind === 'found' && !isCreator
            ? messages.foundHint
            : messages.noteHint,
        )}
        limit={TEXT_LENGTH.clueNote.max}
        multiline
      />
      <PlaceField
        control={control}
        name="place"
        label={formatMessage(messages.place)}
        zone={alert}
      />
      <PhotoField control={control} name="photo" />
    </FormScreen>
  );
}
