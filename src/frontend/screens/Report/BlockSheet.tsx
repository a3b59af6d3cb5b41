import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useBlock} from '../../hooks/server/moderation';
import {defineMessages} from '../../messages';

const messages = defineMessages({
  title: {id: 'block.title', defaultMessage: 'Block {name}?'},
  message: {
    id: 'block.message',
    defaultMessage:
      'You will not see their alerts, clues or trail, and they will not see your position or contact. You can unblock them in Settings.',
  },
  confirm: {id: 'block.confirm', defaultMessage: 'Block'},
});

type Props = {
  /** The search on which they were met. */
  alertId: string;
  userId: string;
  name: string;
  open: boolean;
  onClose(): void;
  onDone?(): void;
};

export function BlockSheet({
  alertId,
  userId,
  name,
  open,
  onClose,
  onDone,
}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const block = useBlock(alertId, () => {
    onClose();
    onDone?.();
  });
  return (
    <ConfirmSheet
      open={open}
      onClose={onClose}
      icon="account-cancel"
      title={formatMessage(messages.title, {name})}
      message={formatMessage(messages.message)}
      confirmLabel={formatMessage(messages.confirm)}
      onConfirm={() => block.mutate({blockedId: userId})}
      busy={block.isPending}
      error={block.error}
    />
  );
}
