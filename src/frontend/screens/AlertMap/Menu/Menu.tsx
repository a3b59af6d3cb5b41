import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/Sheet';
import {useClient} from '../../../contexts/ClientContext';
import {defineMessages} from '../../../messages';
import {BlockSheet} from '../../Report/BlockSheet';
import {ReportSheet} from '../../Report/ReportSheet';
import {ResolveSheet} from '../../Resolve';
import {useAlert, useLiveMap} from '../liveMap';
import {SheetRows} from '../SheetRows';
import {ExportRow} from './ExportRow';
import {MenuRow} from './MenuRow';
import {ShareRow} from './ShareRow';

const messages = defineMessages({
  open: {id: 'menu.open', defaultMessage: 'More actions'},
  reached: {
    id: 'menu.reached',
    defaultMessage:
      '{count, plural, =0 {Your alert has not reached any phone yet. Share the link.} one {Your alert has reached # phone.} other {Your alert has reached # phones.}}',
  },
  clues: {id: 'menu.clues', defaultMessage: 'Clues'},
  resolve: {id: 'menu.resolve', defaultMessage: 'Resolve'},
  edit: {id: 'menu.edit', defaultMessage: 'Edit alert'},
  report: {id: 'menu.report', defaultMessage: 'Report'},
  block: {id: 'menu.block', defaultMessage: 'Block {name}'},
});

export function Menu(): ReactNode {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {watch} = useLiveMap();
  const alert = useAlert();
  const {
    id: alertId,
    creatorId,
    creatorName: name,
    reachedCount: count,
  } = alert;
  const isCreator = useClient().userId === creatorId;
  const isOpen = alert.status === 'open';
  const [sheet, setSheet] = useState<
    'menu' | 'resolve' | 'report' | 'block' | null
  >(null);
  const close = () => setSheet(null);

  function openMenu() {
    setSheet('menu');
    // No event announces a change in the number of phones reached.
    if (isCreator) void watch.refresh();
  }

  function goTo(screen: 'ClueList' | 'EditSos') {
    close();
    navigation.navigate(screen, {alertId});
  }

  return (
    <>
      <IconButton
        floating
        icon="dots-vertical"
        label={formatMessage(messages.open)}
        onPress={openMenu}
      />
      <Sheet
        open={sheet === 'menu'}
        onClose={close}
        title={alert.title}
        message={
          isOpen && count !== undefined
            ? formatMessage(messages.reached, {count})
            : undefined
        }>
        <SheetRows>
          <ShareRow alert={alert} />
          {isCreator ? (
            <>
              <MenuRow
                icon="magnify"
                title={formatMessage(messages.clues)}
                onPress={() => goTo('ClueList')}
              />
              {isOpen && (
                <MenuRow
                  icon="check-circle-outline"
                  title={formatMessage(messages.resolve)}
                  onPress={() => setSheet('resolve')}
                />
              )}
              <MenuRow
                icon="pencil-outline"
                title={formatMessage(messages.edit)}
                onPress={() => goTo('EditSos')}
              />
              <ExportRow alert={alert} format="gpx" />
              <ExportRow alert={alert} format="geojson" />
            </>
          ) : (
            <>
              <MenuRow
                icon="flag-outline"
                title={formatMessage(messages.report)}
                onPress={() => setSheet('report')}
              />
              <MenuRow
                icon="account-cancel-outline"
                title={formatMessage(messages.block, {name})}
                onPress={() => setSheet('block')}
              />
            </>
          )}
        </SheetRows>
      </Sheet>
      <ResolveSheet alert={alert} open={sheet === 'resolve'} onClose={close} />
      <ReportSheet
        alertId={alertId}
        targetType="alert"
        targetId={alertId}
        open={sheet === 'report'}
        onClose={close}
        onDone={navigation.goBack}
      />
      <BlockSheet
        alertId={alertId}
        userId={creatorId}
        name={name}
        open={sheet === 'block'}
        onClose={close}
        onDone={navigation.goBack}
      />
    </>
  );
}
