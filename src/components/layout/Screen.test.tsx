import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderComponent } from '~/test/components/renderComponent';
import { Button } from '../controls/Button';
import { useDiscardGuard } from '../overlays/useDiscardGuard';
import { Screen } from './Screen';
import { useHardwareBack } from './useHardwareBack';

const Stack = createNativeStackNavigator();

function EditorScreen() {
  const navigation = useNavigation();
  const { disableGuard } = useDiscardGuard(true);

  function saveChanges() {
    disableGuard();
    navigation.goBack();
  }

  return <Screen title="Edit wallet" footer={<Button label="Save" onPress={saveChanges} />} />;
}

function SelectionScreen({ onBack }: { onBack: () => void }) {
  useHardwareBack(onBack);
  return <Screen title="Select" />;
}

function renderEditor() {
  return renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'Root' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Root">{() => <Screen title="Wallets" />}</Stack.Screen>
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

afterEach(() => jest.restoreAllMocks());

test("useHardwareBack runs onBack on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  await renderComponent(<SelectionScreen onBack={onBack} />);
  const [, pressBackButton] = addEventListener.mock.lastCall ?? [];

  act(() => void pressBackButton?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('shows the offline banner when the connection drops', async () => {
  const { services, t } = await renderComponent(<Screen title="Review" />);

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText(t('common.states.offline'))).toBeOnTheScreen();
});

test('goes back from a guarded screen once the user confirms', async () => {
  await renderEditor();

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(screen.getByText('Discard'));

  expect(await screen.findByText('Wallets')).toBeOnTheScreen();
});

test('goes back without a question after disableGuard', async () => {
  await renderEditor();

  fireEvent.press(screen.getByText('Save'));

  expect(screen.getByText('Wallets')).toBeOnTheScreen();
});

test('gives the first screen of a stack no back button', async () => {
  await renderEditor();

  fireEvent.press(screen.getByText('Save'));

  expect(screen.queryByLabelText('Back')).toBeNull();
});
