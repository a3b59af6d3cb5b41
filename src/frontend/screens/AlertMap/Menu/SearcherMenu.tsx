import {useState, type ReactNode} from 'react';
import {Sheet} from '../../../components/Sheet';
import type {Person} from '../../../map/scene/people';
import {BlockSheet} from '../../Report/BlockSheet';
import {ReportSheet} from '../../Report/ReportSheet';
import {useLiveMap} from '../liveMap';
import {SheetRows} from '../SheetRows';
import {ReportAndBlockRows} from './ReportAndBlockRows';

export function SearcherMenu({
  person: {userId, name},
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactNode {
  const {alertId} = useLiveMap();
  const [sheet, setSheet] = useState<'menu' | 'report' | 'block'>('menu');
  return (
    <>
      <Sheet open={sheet === 'menu'} onClose={onClose} title={name}>
        <SheetRows>
          <ReportAndBlockRows name={name} onChoose={setSheet} />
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
