import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useCameraPermissions} from 'expo-camera';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {useState, type ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet, View} from 'react-native';
import {defineMessages} from '../../messages';
import {shrinkPhoto} from '../../photos/shrink';
import {space} from '../../theme';
import {Button} from '../Button';
import {Photo} from '../Photo';
import {Camera} from './Camera';
import {Field, type FieldOf} from './Field';

const messages = defineMessages({
  label: {id: 'photoField.label', defaultMessage: 'Photo (optional)'},
  chosen: {id: 'photoField.chosen', defaultMessage: 'Your photo'},
  camera: {id: 'photoField.camera', defaultMessage: 'Camera'},
  library: {id: 'photoField.library', defaultMessage: 'Library'},
  remove: {id: 'photoField.remove', defaultMessage: 'Remove photo'},
  noCamera: {
    id: 'photoField.noCamera',
    defaultMessage:
      'The camera is not available. Allow it in your settings, or choose from the library.',
  },
  unreadable: {
    id: 'photoField.unreadable',
    defaultMessage: 'That picture could not be read. Try another.',
  },
});

const SHRINK_KEY = ['shrinkPhoto'];

/** A form waits for this, or a quick tap would send it without the photo. */
export function useIsPreparingPhoto(): boolean {
  return useIsMutating({mutationKey: SHRINK_KEY}) > 0;
}

/** Its value is a `FormPhoto`. */
export function PhotoField<Values extends FieldValues, Output>(
  field: FieldOf<Values, Output>,
): ReactNode {
  const {formatMessage} = useIntl();
  const {value, onChange} = useController(field).field;
  const [, askForCamera] = useCameraPermissions({get: false});
  const [isShooting, setIsShooting] = useState(false);
  const [problem, setProblem] = useState<'noCamera' | 'unreadable'>();
  const shrink = useMutation({
    mutationKey: SHRINK_KEY,
    mutationFn: shrinkPhoto,
    onSuccess: uri => onChange({uri}),
    onError: () => setProblem('unreadable'),
  });

  async function openCamera() {
    Keyboard.dismiss();
    const answer = await askForCamera().catch(() => null);
    setProblem(answer?.granted ? undefined : 'noCamera');
    setIsShooting(answer?.granted ?? false);
  }

  function openLibrary() {
    setProblem(undefined);
    launchImageLibraryAsync({mediaTypes: 'images'}).then(
      ({assets}) => assets?.[0] && shrink.mutate(assets[0].uri),
      () => setProblem('unreadable'),
    );
  }

  return (
    <Field
      label={formatMessage(messages.label)}
      error={problem && formatMessage(messages[problem])}>
      {value ? (
        <>
          <Photo source={value} label={formatMessage(messages.chosen)} />
          <Button
            variant="text"
            icon="close"
            label={formatMessage(messages.remove)}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            icon="camera"
            label={formatMessage(messages.camera)}
            disabled={shrink.isPending}
            onPress={openCamera}
            style={styles.button}
          />
          <Button
            variant="outlined"
            icon="image"
            label={formatMessage(messages.library)}
            disabled={shrink.isPending}
            onPress={openLibrary}
            style={styles.button}
          />
        </View>
      )}
      {isShooting && (
        <Camera
          onTaken={uri => {
            setIsShooting(false);
            shrink.mutate(uri);
          }}
          onFailed={() => {
            setIsShooting(false);
            setProblem('noCamera');
          }}
          onCancel={() => setIsShooting(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: space.small},
  button: {flex: 1},
});
