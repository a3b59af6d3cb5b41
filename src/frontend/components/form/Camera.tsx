import {useMutation} from '@tanstack/react-query';
import {CameraView} from 'expo-camera';
import {useRef, useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {defineMessages} from '../../messages';
import {colors, columnStyle, space} from '../../theme';
import {Button} from '../Button';

const messages = defineMessages({
  take: {id: 'camera.take', defaultMessage: 'Take photo'},
  cancel: {id: 'camera.cancel', defaultMessage: 'Cancel'},
});

type Props = {onTaken(uri: string): void; onFailed(): void; onCancel(): void};

/** Inside the app, because Android may end an app that waits behind the system's camera. */
export function Camera({onTaken, onFailed, onCancel}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const {bottom} = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const take = useMutation({
    mutationFn: async () => camera.current?.takePictureAsync(),
  });
  return (
    <Modal animationType="fade" onRequestClose={onCancel}>
      <View style={styles.screen}>
        <CameraView
          ref={camera}
          facing="back"
          onCameraReady={() => setIsReady(true)}
          onMountError={onFailed}
          style={styles.view}
        />
        <View style={[styles.buttons, {marginBottom: bottom}]}>
          <Button
            variant="outlined"
            label={formatMessage(messages.cancel)}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            icon="camera"
            label={formatMessage(messages.take)}
            disabled={!isReady}
            busy={take.isPending}
            onPress={() =>
              take.mutate(undefined, {
                onSuccess: photo => (photo ? onTaken(photo.uri) : onFailed()),
                onError: onFailed,
              })
            }
            style={styles.button}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.black},
  view: {flex: 1},
  buttons: {
    ...columnStyle,
    flexDirection: 'row',
    gap: space.medium,
    padding: space.large,
  },
  button: {flex: 1},
});
