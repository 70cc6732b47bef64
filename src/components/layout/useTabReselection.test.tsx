import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';

import { renderComponent } from '~/test/components/renderComponent';
import { pressText } from '~/test/components/userActions';
import { useTabReselection } from './useTabReselection';

const Tab = createBottomTabNavigator();

function HomeScreen({ onReselect }: { onReselect: () => void }) {
  useTabReselection(onReselect);
  return null;
}

test.each([
  ['Home', 1],
  ['Wallets', 0],
])('a press on Home while %s is focused calls onReselect %i times', async (initialRouteName, expectedCount) => {
  const onReselect = jest.fn();
  await renderComponent(
    <NavigationContainer>
      <Tab.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false, lazy: false }}>
        <Tab.Screen name="Home">{() => <HomeScreen onReselect={onReselect} />}</Tab.Screen>
        <Tab.Screen name="Wallets">{() => null}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>,
  );

  await pressText('Home');

  expect(onReselect).toHaveBeenCalledTimes(expectedCount);
});
