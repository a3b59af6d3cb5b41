import notifee from '@notifee/react-native';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {navigationRef} from '../navigation/navigationRef';

const Stack = createNativeStackNavigator();
const Feed = () => <Text>The Feed</Text>;
const AlertMap = ({route}) => <Text>Map of {route.params.alertId}</Text>;

test('a tap that starts the app opens the map once the navigator has mounted, and only that time', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: {data: {alertId: 'beagle', tapId: '1'}},
  });
  const {Notifications} = jest.requireActual('./Notifications');
  await new Promise(resolve => setTimeout(resolve));
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const app = (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef}>
        <Notifications>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={Feed} />
            <Stack.Screen name="AlertMap" component={AlertMap} />
          </Stack.Navigator>
        </Notifications>
      </NavigationContainer>
    </QueryClientProvider>
  );

  render(app);
  await screen.findByText('Map of beagle', {}, {timeout: 20_000});
  screen.unmount();
  render(app);
  await screen.findByText('The Feed', {}, {timeout: 20_000});
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});
