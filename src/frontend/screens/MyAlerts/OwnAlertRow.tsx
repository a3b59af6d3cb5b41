import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {Alert} from '../../../common/schemas/alert';
import {AlertRow} from '../../components/AlertRow';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {useDeleteAlert} from '../../hooks/server/alerts';
import {defineMessages} from '../../messages';

const messages = defineMessages({
  edit: {id: 'myAlerts.edit', defaultMessage: 'Edit {title}'},
  delete: {id: 'myAlerts.delete', defaultMessage: 'Delete {title}'},
  question: {id: 'myAlerts.question', defaultMessage: 'Delete “{title}”?'},
  consequence: {
    id: 'myAlerts.consequence',
    defaultMessage:
      '{status, select, open {The search stops, and its} other {Its}} clues and trails are erased for everyone. This cannot be undone.',
  },
  confirm: {id: 'myAlerts.confirm', defaultMessage: 'Delete'},
});

export function OwnAlertRow({alert}: {alert: Alert}): ReactNode {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {id: alertId, title, status} = alert;
  const remove = useDeleteAlert(alertId);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <AlertRow
        alert={alert}
        trailing={
          <>
            {status !== 'removed' && (
              <IconButton
                icon="pencil-outline"
                color="action"
                label={formatMessage(messages.edit, {title})}
                onPress={() => navigation.navigate('EditSos', {alertId})}
              />
            )}
            <IconButton
              icon="delete-outline"
              color="danger"
              label={formatMessage(messages.delete, {title})}
              onPress={() => {
                remove.reset();
                setIsAsking(true);
              }}
            />
          </>
        }
      />
      <ConfirmSheet
        open={isAsking}
        onClose={() => setIsAsking(false)}
        icon="delete"
        title={formatMessage(messages.question, {title})}
        message={formatMessage(messages.consequence, {status})}
        confirmLabel={formatMessage(messages.confirm)}
        onConfirm={remove.mutate}
        busy={remove.isPending}
        error={remove.error}
      />
    </>
  );
}
