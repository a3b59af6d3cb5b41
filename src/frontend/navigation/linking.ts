import type {LinkingOptions} from '@react-navigation/native';
import {APP_SCHEME} from '../../common/schemas/session';
import {openedLink, serverUrl} from '../platform/links';
import type {StackRoutes} from './routes';

// The server answers `/`, `/search/…` and `/app/…` with the web app.
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [`${APP_SCHEME}://`, serverUrl],
  getInitialURL: openedLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Feed: '',
          MyAlerts: 'app/my-alerts',
          Settings: 'app/settings',
        },
      },
      SetArea: 'app/area',
      CreateSos: 'app/sos',
      EditSos: 'app/sos/:alertId',
      AlertMap: 'search/:alertId',
      AddClue: 'app/add-clue/:alertId',
      ClueList: 'app/clues/:alertId',
      ClueDetail: 'app/clues/:alertId/:clueId',
    },
  },
};
