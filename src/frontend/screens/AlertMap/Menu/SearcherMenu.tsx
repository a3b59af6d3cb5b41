import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Sheet} from '../../../components/Sheet';
import type {Person} from '../../../map/scene/people';
import {defineMessages} from '../../../messages';
import {BlockSheet} from '../../Report/BlockSheet';
import {ReportSheet} from '../../Report/ReportSheet';
import {useLiveMap} from '../liveMap';
import {SheetRows} from '../SheetRows';
import {MenuRow} from './MenuRow';

const messages = defineMessages({
  report: {id: 'searcher.report', defaultMessage: 'Report'},
  block: {id: 'searcher.block', defaultMessage: 'Block'},
});

export function SearcherMenu({
  person: {userId, name},
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactNode {
  const {formatMessage} = useIntl();
  const {alertId} = useLiveMap();
  const [sheet, setSheet] = useState<'menu' | 'report' | 'block'>('menu');
  return (
    <>
      <Sheet open={sheet === 'menu'} onClose={onClose} title={name}>
        <SheetRows>
          <MenuRow
            icon="flag-outline"
            title={formatMessage(messages.report)}
            onPress={() => setSheet('report')}
          />
          <MenuRow
            icon="account-cancel-outline"
            title={formatMessage(messages.block)}
            onPress={() => setSheet('block')}
          />
        </SheetRows>
      </Sheet>
      <ReportSheet
        alertId={alertId}
        targetType="user"
        targetId={userId}
        open={sheet === 'report'}
        onClose={onClose}
      />
      <BlockSheet
        alertId={alertId}
        userId={userId}
        name={name}
        open={sheet === 'block'}
        onClose={onClose}
      />
    </>
  );
}
