import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {defineMessages} from '../../../messages';
import {MenuRow} from './MenuRow';

const messages = defineMessages({
  report: {id: 'menu.report', defaultMessage: 'Report'},
  block: {id: 'menu.block', defaultMessage: 'Block {name}'},
});

type Props = {name: string; onChoose(action: 'report' | 'block'): void};

export function ReportAndBlockRows({name, onChoose}: Props): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <>
      <MenuRow
        icon="flag-outline"
        title={formatMessage(messages.report)}
        onPress={() => onChoose('report')}
      />
      <MenuRow
        icon="account-cancel-outline"
        title={formatMessage(messages.block, {name})}
        onPress={() => onChoose('block')}
      />
    </>
  );
}
