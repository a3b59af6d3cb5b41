import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useBlocks, useUnblock} from '../../hooks/server/moderation';
import {defineMessages} from '../../messages';
import {UndoList} from './UndoList';

const messages = defineMessages({
  heading: {id: 'blocked.heading', defaultMessage: 'Blocked users'},
  empty: {id: 'blocked.empty', defaultMessage: 'You have not blocked anyone.'},
  loading: {id: 'blocked.loading', defaultMessage: 'Loading…'},
  unblock: {id: 'blocked.unblock', defaultMessage: 'Unblock'},
});

export function BlockedUsers(): ReactNode {
  const {formatMessage} = useIntl();
  const {data, error} = useBlocks();
  const unblock = useUnblock();
  return (
    <UndoList
      heading={formatMessage(messages.heading)}
      whenEmpty={
        data
          ? formatMessage(messages.empty)
          : (error?.message ?? formatMessage(messages.loading))
      }
      rows={(data?.blocks ?? []).map(({blockedId, displayName}) => ({
        id: blockedId,
        icon: 'account-cancel',
        title: displayName,
      }))}
      undoLabel={formatMessage(messages.unblock)}
      undo={unblock}
    />
  );
}
