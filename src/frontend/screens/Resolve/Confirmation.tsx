import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {defineMessages} from '../../messages';
import {HoldButton} from './HoldButton';

const messages = defineMessages({
  hold: {id: 'resolve.hold', defaultMessage: 'Hold to end the search'},
  typeInstead: {
    id: 'resolve.typeInstead',
    defaultMessage: 'Type to confirm instead',
  },
  word: {id: 'resolve.word', defaultMessage: 'END'},
  type: {id: 'resolve.type', defaultMessage: 'Type {word} to confirm'},
  end: {id: 'resolve.end', defaultMessage: 'End the search'},
});

type Props = {busy: boolean; onConfirm(): void};

/** Holding, or typing for those who cannot hold: neither happens by accident. */
export function Confirmation({busy, onConfirm}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const [isTyping, setIsTyping] = useState(false);
  const {control} = useForm({defaultValues: {typed: ''}});
  const typed = useWatch({control, name: 'typed'});
  const word = formatMessage(messages.word);

  const endButton = (
    <Button
      tone="danger"
      label={formatMessage(messages.end)}
      disabled={typed.trim().toUpperCase() !== word}
      busy={busy}
      onPress={onConfirm}
    />
  );
  if (isTyping) {
    return (
      <>
        <TextField
          control={control}
          name="typed"
          label={formatMessage(messages.type, {word})}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {endButton}
      </>
    );
  }
  return (
    <>
      {busy ? (
        endButton
      ) : (
        <HoldButton label={formatMessage(messages.hold)} onHeld={onConfirm} />
      )}
      <Button
        variant="text"
        label={formatMessage(messages.typeInstead)}
        onPress={() => setIsTyping(true)}
      />
    </>
  );
}
