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
import {useAlert} from '../liveMap';
import {SheetRows} from '../SheetRows';
import {ExportRow} from './ExportRow';
import {MenuRow} from './MenuRow';
import {ReportAndBlockRows} from './ReportAndBlockRows';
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
});

export function Menu(): ReactNode {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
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
        onPress={() => setSheet('menu')}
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
            <ReportAndBlockRows name={name} onChoose={setSheet} />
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
