import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState} from '../components/ScreenState';
import {defineMessages} from '../messages';
import {colors} from '../theme';
import type {Insets} from './camera';

const messages = defineMessages({
  title: {id: 'noMap.title', defaultMessage: 'The map cannot be drawn'},
  noToken: {
    id: 'noMap.noToken',
    defaultMessage:
      'Phones need a Mapbox token, and this server has given none. You can still search, and its web page has the map.',
  },
  noWebGl: {
    id: 'noMap.noWebGl',
    defaultMessage:
      'This browser has WebGL turned off. Turn it on, or use another browser.',
  },
  notLoaded: {
    id: 'noMap.notLoaded',
    defaultMessage: 'It will appear when the connection is back.',
  },
});

type Props = {
  reason: 'noToken' | 'noWebGl' | 'notLoaded';
  insets: Insets;
};

export function NoMap({reason, insets}: Props): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <ScrollView
      style={styles.cover}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}>
      <EmptyState
        title={formatMessage(messages.title)}
        message={formatMessage(messages[reason])}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    backgroundColor: colors.quiet,
  },
});
