import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {Alert} from '../../../../common/schemas/alert';
import {Button, type ButtonProps} from '../../../components/Button';
import {useLocationAccess} from '../../../hooks/useLocationAccess';
import {defineMessages} from '../../../messages';
import {isObstacle} from '../../../tracking/locationSource';
import {JoinSheet} from './JoinSheet';
import {ObstacleSheet} from './ObstacleSheet';

const messages = defineMessages({
  join: {id: 'join.button', defaultMessage: 'Join Search'},
  needed: {id: 'join.locationNeeded', defaultMessage: 'Location needed'},
});

type Props = Pick<ButtonProps, 'style'> & {alert: Alert};

export function JoinButton({alert, style}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const access = useLocationAccess();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const isBlocked = isObstacle(access);
  return (
    <>
      <Button
        variant={isBlocked ? 'outlined' : 'filled'}
        tone={isBlocked ? 'secondary' : 'action'}
        label={formatMessage(isBlocked ? messages.needed : messages.join)}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen &&
        (isBlocked ? (
          <ObstacleSheet obstacle={access} onClose={close} />
        ) : (
          <JoinSheet alert={alert} onClose={close} />
        ))}
    </>
  );
}
