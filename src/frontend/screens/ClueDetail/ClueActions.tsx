import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Clue} from '../../../common/schemas/clue';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {useClient} from '../../contexts/ClientContext';
import {useHideClue} from '../../hooks/useHiddenClues';
import {defineMessages} from '../../messages';
import {space} from '../../theme';
import {BlockSheet} from '../Report/BlockSheet';
import {ReportSheet} from '../Report/ReportSheet';

const messages = defineMessages({
  hide: {id: 'clue.hide', defaultMessage: 'Hide locally'},
  report: {id: 'clue.report', defaultMessage: 'Report'},
  block: {id: 'clue.block', defaultMessage: 'Block author'},
});

type Props = {clue: Clue; onGone(): void};

export function ClueActions({clue, onGone}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const {userId} = useClient();
  const hide = useHideClue(onGone);
  const [asking, setAsking] = useState<'report' | 'block' | null>(null);
  const {alertId, authorId} = clue;
  const isOwn = authorId === userId;
  const sheet = {alertId, onClose: () => setAsking(null), onDone: onGone};
  return (
    <View style={styles.actions}>
      <ErrorText error={hide.error} />
      <Button
        variant="outlined"
        icon="eye-off"
        label={formatMessage(messages.hide)}
        onPress={() => hide.mutate(clue)}
      />
      {!isOwn && (
        <>
          <Button
            variant="outlined"
            tone="danger"
            icon="flag"
            label={formatMessage(messages.report)}
            onPress={() => setAsking('report')}
          />
          <ReportSheet
            {...sheet}
            open={asking === 'report'}
            targetType="clue"
            targetId={clue.id}
          />
        </>
      )}
      {!isOwn && authorId && (
        <>
          <Button
            variant="outlined"
            tone="danger"
            icon="account-cancel"
            label={formatMessage(messages.block)}
            onPress={() => setAsking('block')}
          />
          <BlockSheet
            {...sheet}
            open={asking === 'block'}
            userId={authorId}
            name={clue.authorName}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({actions: {gap: space.small}});
