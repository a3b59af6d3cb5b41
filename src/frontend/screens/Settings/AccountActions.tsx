import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useAccount} from '../../hooks/server/account';
import {useDeleteAccount, useSignOut} from '../../hooks/server/session';
import {defineMessages} from '../../messages';

const messages = defineMessages({
  signOut: {id: 'settings.signOut', defaultMessage: 'Sign out'},
  signOutTitle: {id: 'settings.signOut.title', defaultMessage: 'Sign out?'},
  signOutMessage: {
    id: 'settings.signOut.message',
    defaultMessage:
      'You leave any search that you are on. Anything not yet sent goes when you sign in here again.',
  },
  signOutGuestMessage: {
    id: 'settings.signOut.guestMessage',
    defaultMessage:
      'A guest cannot sign in again. You will no longer be able to edit or resolve your alerts.',
  },
  delete: {id: 'settings.delete', defaultMessage: 'Delete account'},
  deleteTitle: {
    id: 'settings.delete.title',
    defaultMessage: 'Delete your account?',
  },
  deleteMessage: {
    id: 'settings.delete.message',
    defaultMessage:
      'Your alerts, trails and photos are erased for good. Your clues stay, signed “Deleted user”.',
  },
});

export function AccountActions(): ReactNode {
  const {formatMessage} = useIntl();
  const {isGuest} = useAccount();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = () => setAsking(null);
  return (
    <>
      <Button
        variant="outlined"
        label={formatMessage(messages.signOut)}
        onPress={() => setAsking('signOut')}
      />
      <Button
        variant="outlined"
        tone="danger"
        label={formatMessage(messages.delete)}
        onPress={() => setAsking('delete')}
      />
      <ConfirmSheet
        open={asking === 'signOut'}
        onClose={close}
        icon="logout"
        title={formatMessage(messages.signOutTitle)}
        message={formatMessage(
          isGuest ? messages.signOutGuestMessage : messages.signOutMessage,
        )}
        confirmLabel={formatMessage(messages.signOut)}
        onConfirm={signOut.mutate}
        busy={signOut.isPending}
        error={signOut.error}
      />
      <ConfirmSheet
        open={asking === 'delete'}
        onClose={close}
        icon="delete-forever-outline"
        title={formatMessage(messages.deleteTitle)}
        message={formatMessage(messages.deleteMessage)}
        confirmLabel={formatMessage(messages.delete)}
        onConfirm={deleteAccount.mutate}
        busy={deleteAccount.isPending}
        error={deleteAccount.error}
      />
    </>
  );
}
