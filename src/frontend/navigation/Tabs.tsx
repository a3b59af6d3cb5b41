import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {defineMessages} from '../messages';
import {FeedScreen} from '../screens/Feed';
import {MyAlertsScreen} from '../screens/MyAlerts';
import {SettingsScreen} from '../screens/Settings';
import {colors, textStyles} from '../theme';
import type {TabRoutes} from './routes';
import {withTrackingBar} from './withTrackingBar';

const titles = defineMessages({
  Feed: {id: 'tabs.feed', defaultMessage: 'Feed'},
  MyAlerts: {id: 'tabs.myAlerts', defaultMessage: 'My Alerts'},
  Settings: {id: 'tabs.settings', defaultMessage: 'Settings'},
});

const ICONS: Record<keyof TabRoutes, IconName> = {
  Feed: 'radar',
  MyAlerts: 'bullhorn-outline',
  Settings: 'cog-outline',
};

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const {formatMessage} = useIntl();
  const {bottom} = useSafeAreaInsets();
  const optionsOf = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    title: formatMessage(titles[name]),
    headerTitleStyle: textStyles.heading,
    headerTitleAlign: 'center',
    tabBarAccessibilityLabel: formatMessage(titles[name]),
    tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
    tabBarLabelStyle: textStyles.tiny,
    tabBarInactiveTintColor: colors.secondary,
    tabBarIcon: ({focused}) => (
      <Icon name={ICONS[name]} color={focused ? 'action' : 'secondary'} />
    ),
  });
  return (
    <Tab.Navigator
      screenLayout={withTrackingBar}
      screenOptions={({route}) => optionsOf(route.name)}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="MyAlerts" component={MyAlertsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
