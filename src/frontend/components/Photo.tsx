import {useQuery} from '@tanstack/react-query';
import {Image, type ImageSource} from 'expo-image';
import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useClient} from '../contexts/ClientContext';
import {defineMessages} from '../messages';
import type {PhotoSource} from '../photos/source';
import {photoFiles} from '../platform/photoFiles';
import {tokenStore} from '../platform/token';
import {colors, space} from '../theme';
import {Button} from './Button';
import {Text} from './Text';

const messages = defineMessages({
  failed: {id: 'photo.failed', defaultMessage: 'The photo did not load.'},
  retry: {id: 'photo.retry', defaultMessage: 'Load it again'},
});

async function locate(
  source: PhotoSource,
  serverUrl: string,
): Promise<ImageSource | null> {
  if ('uri' in source) return source;
  if ('photoKey' in source) {
    const uri = await photoFiles.uriOf(source.photoKey);
    return uri ? {uri} : null;
  }
  return {
    uri: `${serverUrl}/media/${source.photoRef}`,
    headers: {Authorization: `Bearer ${await tokenStore.read()}`},
  };
}

type Props = {source: PhotoSource; label: string};

/** Never cropped: the detail that matters may be at an edge. */
export function Photo(props: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return (
    <View style={styles.frame}>
      <Attempt
        key={JSON.stringify([props.source, attempt])}
        {...props}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </View>
  );
}

function Attempt({
  source,
  label,
  onRetry,
}: Props & {onRetry(): void}): ReactNode {
  const {formatMessage} = useIntl();
  const {serverUrl} = useClient();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const {data: image, isError} = useQuery({
    queryKey: ['photo', source],
    queryFn: () => locate(source, serverUrl),
  });

  if (state === 'failed' || isError || image === null) {
    return (
      <>
        <Text color="secondary" centered>
          {formatMessage(messages.failed)}
        </Text>
        <Button
          variant="outlined"
          label={formatMessage(messages.retry)}
          onPress={onRetry}
        />
      </>
    );
  }
  return (
    <>
      {state === 'loading' && <ActivityIndicator color={colors.action} />}
      {image && (
        <Image
          source={image}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          onLoad={() => setState('shown')}
          onError={() => setState('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.quiet,
  },
});
