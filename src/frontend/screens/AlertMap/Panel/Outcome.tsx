import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatAge} from '../../../format';
import {useNow} from '../../../hooks/useNow';
import {defineMessages} from '../../../messages';
import {colors, space} from '../../../theme';
import {useAlert} from '../liveMap';

const messages = defineMessages({
  outcome: {
    id: 'panel.outcome',
    defaultMessage:
      '{status, select, found {Found} cancelled {Search cancelled} other {Hidden after reports}}',
  },
  note: {id: 'panel.thankNote', defaultMessage: '{name}: “{note}”'},
});

export function Outcome(): ReactNode {
  const intl = useIntl();
  const {status, resolvedAt, thankNote, creatorName} = useAlert();
  const now = useNow();
  const isFound = status === 'found';
  return (
    <View role="status" style={styles.card}>
      <View style={styles.line}>
        <Icon
          name={isFound ? 'check-circle' : 'stop-circle-outline'}
          color={isFound ? 'active' : 'secondary'}
        />
        <Text variant="subheading" style={styles.outcome}>
          {intl.formatMessage(messages.outcome, {status})}
        </Text>
        {resolvedAt && (
          <Text variant="small" color="secondary">
            {formatAge(intl, Date.parse(resolvedAt), now)}
          </Text>
        )}
      </View>
      {thankNote ? (
        <Text>
          {intl.formatMessage(messages.note, {
            name: creatorName,
            note: thankNote,
          })}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.tiny,
    padding: space.medium,
    borderRadius: 12,
    backgroundColor: colors.quiet,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: space.small},
  outcome: {flex: 1},
});
